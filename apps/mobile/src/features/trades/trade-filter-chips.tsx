import { getTradeLabel } from '@fach/domain/trades/trades';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Chip } from '../../ui/chip.tsx';
import { RemovableChip } from '../../ui/filter-chip.tsx';
import { PickerSheet } from '../../ui/picker-sheet.tsx';
import { useTradeOptions } from './use-trade-options.ts';

interface TradeFilterChipsProps {
  trades: string[];
  onChange: (trades: string[]) => void;
}

/** A removable chip for each of `trades`, and a chip that opens the picker. */
export function TradeFilterChips({ trades, onChange }: TradeFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const options = useTradeOptions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {trades.map((trade) => (
        <RemovableChip
          key={trade}
          label={getTradeLabel(trade, locale)}
          onRemove={() => onChange(trades.filter((otherTrade) => otherTrade !== trade))}
        />
      ))}
      <Chip label={t('common.trade')} trailingIcon={ChevronDown} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title={t('common.trade')}
          options={options}
          selectedValues={trades}
          maxSelectedCount={Infinity}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
