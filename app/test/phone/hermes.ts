// Node has these and Hermes does not, so code that uses one fails here as it would on a phone.
const HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL.includes(name)) Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Array, 'fromAsync');
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(Map, 'groupBy');
Reflect.deleteProperty(Object, 'groupBy');

export {};
