export * from './PlaceButtons';
export * from './RoundField';
export * from './StopRow';
export * from './VanChoices';
export * from './vanTitle';
