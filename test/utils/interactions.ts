import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the control with this accessible name, or with a text of this content inside it. */
export async function pressControl(
  name: string | RegExp,
  role: string | RegExp = /^(button|tab|radio|switch|checkbox)$/,
) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}
