import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { useLocale } from '@/contexts/LocaleContext';
import { useSystemEditor } from '@/hooks/systems/useSystemEditor';
import type { SystemFormContext } from '@/scada/systemForm';

import { AddressFields } from './AddressFields';
import { LoginFields } from './LoginFields';
import { LoginOptions } from './LoginOptions';
import { PasswordNotice } from './PasswordNotice';
import { TestResultBanner } from './TestResultBanner';

type SystemEditorProps = SystemFormContext & { onSaved: (systemId: string) => void };

export function SystemEditor({ onSaved, ...initialContext }: SystemEditorProps): ReactNode {
  const { system } = initialContext;
  const { t } = useLocale();
  const { form, isPasswordRequired, pendingOperation, completedTest, runOperation } = useSystemEditor(
    initialContext,
    onSaved,
  );
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const isLoginAccepted = completedTest?.result.reason === 'login_accepted';
  const needsPassword = (isPasswordRequired || system?.loginState === 'rejected') && !isLoginAccepted;

  return (
    <StackScreen
      title={t(system ? 'systems.editor.editTitle' : 'systems.add')}
      dismissal="close"
      footer={
        <ButtonRow>
          <Button
            label={t('systems.editor.test')}
            variant="secondary"
            isBusy={pendingOperation === 'test'}
            onPress={() => runOperation('test')}
          />
          <Button
            label={t('common.save')}
            isBusy={pendingOperation === 'save'}
            isDisabled={pendingOperation === 'test'}
            onPress={() => runOperation('save')}
          />
        </ButtonRow>
      }
    >
      <ScrollContent ref={scrollView}>
        <FormTextField {...form.getFieldProps('name', 'host')} label={t('common.name')} autoFocus={!system} />
        <AddressFields form={form} />
        {system && needsPassword && <PasswordNotice system={system} />}
        <LoginFields form={form} focusesPassword={initialContext.isPasswordRequired} />
        <LoginOptions form={form} />
        {completedTest && (
          <View onLayout={() => scrollView.current?.scrollToEnd()}>
            <TestResultBanner system={system} {...completedTest} />
          </View>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
