#!/usr/bin/env node
import '../dist/wdm.js';
