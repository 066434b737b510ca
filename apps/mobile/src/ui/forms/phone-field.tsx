import { COUNTRIES, type Country, getCountryLabel, getRegionCountry } from '@fach/domain/regions/regions';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale.ts';
import { Input } from '../input.tsx';
import { Column, Row } from '../layout.tsx';
import { PickerSheet } from '../picker-sheet.tsx';
import { Field, type FormFieldProps } from './field.tsx';
import { SelectButton } from './select-button.tsx';

const CALLING_CODES: Record<Country, string> = { PL: '+48', DE: '+49', AT: '+43' };

interface PhoneInput {
  callingCode: string | undefined;
  numberText: string;
}

function hasCallingCode(numberText: string): boolean {
  return /^[\s(]*(\+|00)/.test(numberText);
}

function splitPhoneNumber(phone: string): PhoneInput {
  const callingCode = Object.values(CALLING_CODES).find((code) => phone.startsWith(code));
  return { callingCode, numberText: phone.slice(callingCode?.length) };
}

interface PhoneFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  /** Suggests the calling code until the user types a number or picks a code. */
  region: string | null | undefined;
}

/** The field's value is the visible calling code and the number, unless the number is typed with its own code. */
export function PhoneField<Values extends FieldValues>({
  control,
  name,
  region,
  ...labelProps
}: PhoneFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [input, setInput] = useState(splitPhoneNumber(value ?? ''));
  const [isOpen, setIsOpen] = useState(false);
  const localeCountry = locale === 'de' ? 'DE' : 'PL';
  const visibleCode = input.callingCode ?? CALLING_CODES[region ? getRegionCountry(region) : localeCountry];
  const options = COUNTRIES.map((country) => ({
    value: CALLING_CODES[country],
    label: `${getCountryLabel(country, locale)} ${CALLING_CODES[country]}`,
  }));

  function changeInput(callingCode: string, numberText: string): void {
    setInput({ callingCode, numberText });
    onChange(numberText.trim() === '' || hasCallingCode(numberText) ? numberText : `${callingCode} ${numberText}`);
  }

  return (
    <Field hint={t('common.phoneHint')} {...labelProps} errorMessage={fieldState.error?.message}>
      <Row>
        {!hasCallingCode(input.numberText) && (
          <Column style={{ minWidth: 96, flex: 1 }}>
            <SelectButton label={t('common.callingCode')} valueText={visibleCode} onPress={() => setIsOpen(true)} />
          </Column>
        )}
        <Column style={{ flex: 2 }}>
          <Input
            ref={ref}
            label={labelProps.label}
            value={input.numberText}
            onChangeText={(numberText) => changeInput(visibleCode, numberText)}
            hasError={fieldState.invalid}
            keyboardType="phone-pad"
            autoComplete="tel"
            returnKeyType="done"
          />
        </Column>
      </Row>
      {isOpen && (
        <PickerSheet
          title={t('common.callingCode')}
          options={options}
          selectedValues={[visibleCode]}
          onChange={(codes) => changeInput(codes[0] ?? visibleCode, input.numberText)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
