import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { durations } from '@/constants/theme';
import { formatMoney, getMoneyDecimals } from '@/lib/money';
import { useReducedMotion } from '@/platform/css-animation';
import { Text, type TextProps } from './text';

const FRAME_COUNT = 12;

interface AnimatedAmountProps extends Omit<TextProps, 'children'> {
  amount: number;
  currency: string;
}

/** Interpolates to each new `amount`. The accessibility label always has the final value. */
export function AnimatedAmount({ amount, currency, ...props }: AnimatedAmountProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [frameAmount, setFrameAmount] = useState(amount);
  const getFrameAmount = useEffectEvent(() => frameAmount);

  useEffect(() => {
    const difference = amount - getFrameAmount();
    if (difference === 0 || isMotionReduced) {
      return undefined;
    }
    let remainingFrameCount = FRAME_COUNT;
    const timer = setInterval(() => {
      remainingFrameCount -= 1;
      setFrameAmount(amount - difference * (remainingFrameCount / FRAME_COUNT) ** 2);
      if (remainingFrameCount === 0) {
        clearInterval(timer);
      }
    }, durations.medium / FRAME_COUNT);
    return () => clearInterval(timer);
  }, [amount, isMotionReduced]);

  const roundedAmount = Number(frameAmount.toFixed(getMoneyDecimals(currency, amount)));
  return (
    <Text aria-label={formatMoney(amount, currency)} {...props}>
      {formatMoney(isMotionReduced ? amount : roundedAmount, currency)}
    </Text>
  );
}
