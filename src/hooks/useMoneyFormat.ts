import { useAtomValue } from 'jotai';

import { currencyAtom } from '@/atoms/plan';
import { formatAmount, formatShortAmount } from '@/lib/money/formatAmount';

import { usePlatform } from './usePlatform';

type MoneyFormat = {
  /** The options of `parseAmount` and of every function in `lib/money/formatAmount`. */
  moneyOptions: { currency: string; languageTag: string; decimalSeparator: string };
  /** Returns "$300.00". */
  formatMoney(amountMinorUnits: number): string;
  /** Returns "$300", with decimals only when they are not zero. */
  formatShortMoney(amountMinorUnits: number): string;
};

/** Formats in the active plan's currency and the device's locale. */
export function useMoneyFormat(): MoneyFormat {
  const { languageTag, decimalSeparator } = usePlatform().locale;
  const currency = useAtomValue(currencyAtom);

  const moneyOptions = { currency, languageTag, decimalSeparator };

  return {
    moneyOptions,
    formatMoney: (amountMinorUnits) => formatAmount(amountMinorUnits, moneyOptions),
    formatShortMoney: (amountMinorUnits) => formatShortAmount(amountMinorUnits, moneyOptions),
  };
}
