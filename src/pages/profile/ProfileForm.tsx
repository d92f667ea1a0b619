import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, FailureBanner, Note } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Footer } from '../../components/Footer';
import { ScrollContent } from '../../components/ScrollContent';
import { ProfileFields } from './ProfileFields';
import { useFieldScroll } from './useFieldScroll';
import { useProfileForm } from './useProfileForm';

interface ProfileFormProps {
  privacyNote: string;
  submitLabel: string;
  /** Must keep its identity between renders. */
  onSaved?(): void;
}

export function ProfileForm({ privacyNote, submitLabel, onSaved }: ProfileFormProps) {
  const { t } = useTranslation();
  const { scrollRef, contentRef, registerField, scrollToField } = useFieldScroll();
  const { form, saving, submitForm } = useProfileForm(scrollToField);
  const errorCount = form.submitCount > 0 ? Object.keys(form.errors).length : 0;

  // An effect, so that DiscardGuard is already off when onSaved navigates.
  useEffect(() => {
    if (saving.isSuccess) onSaved?.();
  }, [saving.isSuccess, onSaved]);

  return (
    <>
      <ScrollContent ref={scrollRef}>
        <View ref={contentRef} collapsable={false} className="gap-3">
          <Note message={privacyNote} />
          <ProfileFields form={form} registerField={registerField} />
        </View>
      </ScrollContent>
      <Footer>
        {errorCount > 0 ? (
          <Banner
            tone="danger"
            icon="warning"
            message={t('profile.errors.summary', { count: errorCount })}
          />
        ) : (
          <FailureBanner error={saving.error} />
        )}
        <Button label={submitLabel} isBusy={saving.isPending} onPress={submitForm} />
      </Footer>
      <DiscardGuard hasUnsavedInput={form.dirty && !saving.isSuccess} />
    </>
  );
}
