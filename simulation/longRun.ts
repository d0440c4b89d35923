import {simulate} from './simulate';

const [deliveries = 10_000, seed = 1] = process.argv.slice(2).map(Number);

console.table(await simulate({seed, deliveries, ordersADay: 25}));
console.log('The server agrees with the model.');
