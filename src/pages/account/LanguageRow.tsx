import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { useServices } from '../../services/services';
import { useStoreValue } from '../../services/store';

const PREFERENCES = ['system', 'ja', 'en'] as const;

export function LanguageRow() {
  const { t } = useTranslation();
  const { language } = useServices().preferences;
  const preference = useStoreValue(language);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ListRow
        icon="globe"
        title={t('account.language.title')}
        subtitle={t(`account.language.${preference}`)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={t('account.language.title')}
          options={PREFERENCES.map((value) => ({ value, label: t(`account.language.${value}`) }))}
          selectedValue={preference}
          onSelect={language.setValue}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
