import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';

import { useLocale } from '@/contexts/LocaleContext';

import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';

export type TextFieldProps = FieldProps &
  Omit<BareInputProps, 'kind'> & {
    /** `password` masks the text and adds a button that reveals it. */
    kind?: BareInputProps['kind'] | 'password';
    /** A control at the end of the box, such as an IconButton. */
    action?: ReactNode;
  };

export function TextField({ label, hint, error, style, kind, action, ...inputProps }: TextFieldProps): ReactNode {
  const { t } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password';

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style} isFocused={isFocused}>
      <BareInput
        aria-label={label}
        kind={isPassword ? 'identifier' : kind}
        secureTextEntry={isPassword && !isRevealed}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
      />
      {isPassword && (
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          variant="muted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      {action}
    </FieldFrame>
  );
}
