import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Modal, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { i18n } from '@/locales/i18n';

jest.useFakeTimers();

it("focuses a dialog's field only once its window is shown", () => {
  const focus = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <OverlayHost>
        <Dialog
          title="Goal"
          onCancel={jest.fn()}
          confirmButton={<View />}
          fieldRef={{ current: { focus } }}
        />
      </OverlayHost>
    </I18nextProvider>,
  );
  expect(focus).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), 'show');

  expect(focus).toHaveBeenCalledTimes(1);
});
