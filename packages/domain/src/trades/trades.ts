import { z } from 'zod';
import type { Locale, LocalizedText } from '../locales/locales.ts';
import catalogue from './trades.json' with { type: 'json' };

interface TradeGroup {
  code: string;
  labels: LocalizedText;
}

interface Trade {
  code: string;
  group: string;
  isco08: string | null;
  labels: LocalizedText;
  synonyms: Record<Locale, string[]>;
}

export const TRADE_GROUPS: TradeGroup[] = catalogue.groups;
export const TRADES: Trade[] = catalogue.trades;

export const tradeSchema = z.enum(TRADES.map((trade) => trade.code));

/** Returns `code` itself for a trade that a newer server knows and this build does not. */
export function getTradeLabel(code: string, locale: Locale): string {
  return TRADES.find((trade) => trade.code === code)?.labels[locale] ?? code;
}
