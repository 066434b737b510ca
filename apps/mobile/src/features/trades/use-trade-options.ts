import { TRADE_GROUPS, TRADES } from '@fach/domain/trades/trades';
import { useLocale } from '../../i18n/use-locale.ts';
import type { PickerOption } from '../../ui/picker-sheet.tsx';

export function useTradeOptions(): PickerOption[] {
  const locale = useLocale();
  return TRADE_GROUPS.flatMap((group) =>
    TRADES.filter((trade) => trade.group === group.code).map((trade) => ({
      value: trade.code,
      label: trade.labels[locale],
      group: group.labels[locale],
      keywords: [...Object.values(trade.labels), ...Object.values(trade.synonyms).flat()],
    })),
  );
}
