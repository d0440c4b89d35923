export {
  addRound,
  changeRound,
  findRoundByName,
  lockRound,
  lockRounds,
  partiesOnRound,
  putOnRound,
  removeRound,
  usualCustomersOf,
} from './rounds';
export {announceVans, lockVan, markVanClosed, readVanDays, saveStopOrder, type VanKey} from './vanDays';
export {plannedDriverOf, vanDriver} from './vanDriver';
