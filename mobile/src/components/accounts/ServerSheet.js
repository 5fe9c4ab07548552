import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useServerChoice } from '../../hooks/useServerChoice';
import { t } from '../../i18n';
import { readLink, readServerAddress } from '../../utils/links';
import Button from '../ui/Button';
import Field from '../ui/Field';
import Sheet from '../ui/Sheet';

/** Takes a server's address, or a link that names one. `onChosen` gets that link, or null. */
export default function ServerSheet({ visible, onChosen, onDismiss }) {
  const chooseServer = useServerChoice();
  const [typed, setTyped] = useState('');
  const choose = useAction(
    async () => {
      const link = readLink(typed);
      const address = link ? link.server : readServerAddress(typed);
      if (!address) throw new Error(t('server.notAnAddress'));
      if (await chooseServer(address)) onChosen(link);
    },
    { inline: true },
  );

  return (
    <Sheet visible={visible} title={t('server.title')} onDismiss={onDismiss}>
      <Field
        label={t('server.address')}
        hint={t('server.addressHint')}
        icon="server-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        error={choose.error?.message}
        onChangeText={setTyped}
        onSubmitEditing={choose.run}
      />
      <Button label={t('common.continue')} busy={choose.busy} onPress={choose.run} />
    </Sheet>
  );
}
