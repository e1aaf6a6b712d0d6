import { amountText } from '@/lib/tools/calculator/operand';
import { displayOf, memoryOf } from '@/lib/tools/calculator/keypad';
import { keyPressed } from '@/lib/store/calculator';
import { fixed, MM_PER_INCH } from '@/lib/units/numbers';
import { useAppDispatch, useAppSelector } from './use-store';

const inOtherUnits = (sixteenths: number) =>
  `${amountText({ sixteenths, isLength: false })} in · ${fixed((sixteenths / 16) * MM_PER_INCH, 1).replace('-', '−')} mm`;

export function useCalculator() {
  const dispatch = useAppDispatch();
  const state = useAppSelector(({ calculator }) => calculator);
  const { expression, figure, amount, refusal } = displayOf(state);
  const memory = memoryOf(state);
  return {
    expression,
    figure,
    refusal,
    converted: amount?.isLength ? inOtherUnits(amount.sixteenths) : '',
    memory: memory.sixteenths === 0 ? '' : `M ${amountText(memory)}`,
    onKey: (key: string) => dispatch(keyPressed(key)),
  };
}
