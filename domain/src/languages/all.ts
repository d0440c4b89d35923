// A new language is a folder beside these, named by its two-letter code, and one line here.
export {en} from './en';
export {vi} from './vi';
