import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../button.tsx';
import { Column } from '../layout.tsx';
import { Notice } from '../notice.tsx';
import { OfflineBanner } from '../offline-banner.tsx';
import { Footer } from '../screen.tsx';
import { SCROLL_CONTENT_STYLE } from '../scroll-content.tsx';
import type { FormSubmission } from './use-form-submission.ts';

// Keeps the error or hint under the focused field visible.
const FOCUSED_FIELD_MARGIN = 48;

export interface FormLayoutProps {
  title: string;
  submitLabel: string;
  submission: FormSubmission;
  /** Stays visible above the submit button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Scrolling fields above a submit button. The button and the focused field stay above the keyboard. */
export function FormLayout({ title, submitLabel, submission, footer, children }: FormLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Column isFlexible>
      <Stack.Screen options={{ title }} />
      <OfflineBanner />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[SCROLL_CONTENT_STYLE, { gap: 20 }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer bottomInset={insets.bottom}>
          {footer}
          {submission.errorMessage && <Notice tone="danger" message={submission.errorMessage} />}
          <Button
            variant="accent"
            label={submitLabel}
            requiresConnection
            isLoading={submission.isSubmitting}
            onPress={submission.submitForm}
          />
        </Footer>
      </KeyboardStickyView>
    </Column>
  );
}
