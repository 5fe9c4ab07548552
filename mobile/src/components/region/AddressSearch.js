import { MAX_SEARCH_LENGTH } from '@family/common/regionInputs';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAddressSearch } from '../../hooks/useAddressSearch';
import { t } from '../../i18n';
import Banner from '../ui/Banner';
import Field from '../ui/Field';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Text from '../ui/Text';

export default function AddressSearch({ onChoose, label = t('addressSearch.label') }) {
  const [{ text, isChosen }, setEntry] = useState({ text: '', isChosen: false });
  const { status, results, searchAgain } = useAddressSearch(isChosen ? '' : text);

  function choose(result) {
    Keyboard.dismiss();
    setEntry({ text: result.label, isChosen: true });
    onChoose(result);
  }

  return (
    <>
      <Field
        label={label}
        placeholder={t('addressSearch.placeholder')}
        icon="search"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onSubmitEditing={searchAgain}
        onChangeText={(typed) => setEntry({ text: typed, isChosen: false })}
      />
      {['unavailable', 'failed'].includes(status) && (
        <Banner
          message={t(`addressSearch.${status}`)}
          action={{ label: t('addressSearch.again'), onPress: searchAgain }}
        />
      )}
      {['searching', 'nothing'].includes(status) && (
        <Text variant="supporting" aria-live="polite">
          {t(`addressSearch.${status}`)}
        </Text>
      )}
      {status === 'found' && (
        <>
          <RowGroup>
            {results.map((result, index) => (
              <Row
                key={index}
                icon="location-outline"
                title={result.label}
                subtitle={
                  result.ignored?.length > 0 &&
                  t('addressSearch.ignored', { words: result.ignored.join(', ') })
                }
                onPress={() => choose(result)}
              />
            ))}
          </RowGroup>
          <Text variant="caption">{t('addressSearch.credit')}</Text>
        </>
      )}
    </>
  );
}
