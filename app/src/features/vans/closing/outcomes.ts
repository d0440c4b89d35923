import {isUnfitForSale, type CloseVanInput, type GoodsBack} from '@wdm/domain';
import {useState} from 'react';

export type Outcome = CloseVanInput['goods' | 'returns'][number]['outcome'];

/** Lines with their outcomes. `outcomes` starts with the one for sound goods, then the one for damaged goods. */
export function useOutcomes<Choice extends Outcome>(lines: GoodsBack[], outcomes: readonly [Choice, Choice, Choice]) {
  const [chosen, setChosen] = useState<Record<string, Choice>>({});
  const [sound, damaged] = outcomes;
  return {
    outcomes,
    items: lines.map(line => ({
      ...line,
      outcome: chosen[line.id] ?? (isUnfitForSale(line.reason) ? damaged : sound),
    })),
    onChange: (id: string, outcome: Choice) => setChosen({...chosen, [id]: outcome}),
  };
}
