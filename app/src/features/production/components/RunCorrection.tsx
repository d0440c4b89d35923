import type {ProductionOrder} from '@wdm/domain';
import {CorrectionSheet} from '../../../components/correction/CorrectionSheet';
import type {Correctable} from '../../../components/correction/figures';

function changedMaterials(used: Partial<Record<string, string>>) {
  const materials = Object.entries(used).map(([productId, qty = '0']) => ({productId, qty}));
  return materials.length > 0 ? materials : undefined;
}

export function RunCorrection({run, onClose}: {run: ProductionOrder; onClose: () => void}) {
  const goods = [
    {...run, figure: 'made', was: run.producedQty, expected: run.plannedQty} as const,
    ...run.materials.map(
      material => ({...material, figure: 'used', was: material.usedQty, expected: material.qty}) as const,
    ),
  ].map(({productId: id, name, unit, figure, was, expected}): Correctable => ({
    id,
    name,
    unit,
    figures: [{key: id, figure, was: was ?? '0', expected}],
  }));
  return (
    <CorrectionSheet
      code={run.code}
      goods={goods}
      toTrial={({[run.productId]: producedQty, ...used}, reason) => ({
        subject: 'run',
        id: run.id,
        correction: {
          reason,
          producedQty,
          materials: changedMaterials(used),
          was: {
            producedQty: run.producedQty,
            materials: run.materials.map(({productId, usedQty}) => ({productId, qty: usedQty})),
          },
        },
      })}
      onClose={onClose}
    />
  );
}
