import {LIMITS, validateLabel} from '@kilau/domain';
import {useFieldArray, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  EmptyState,
  Footnote,
  IconButton,
  Section,
  ServerFormScreen,
  TextField,
  useServerForm,
} from '../../components';
import {selectBusiness} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {useUpdateSettings} from './useUpdateSettings';

/** Trade names, which are the same in both languages. */
const COMMON_FRAGRANCES = [
  'Sakura',
  'Lavender',
  'Ocean Fresh',
  'Akasia',
  'Lily',
  'Vanilla',
];

export function FragrancesScreen() {
  const {t} = useTranslation();
  const updateSettings = useUpdateSettings();
  const {fragrances} = useAppSelector(selectBusiness);

  const form = useForm({
    mode: 'onTouched',
    defaultValues: {rows: fragrances.map(name => ({name}))},
  });
  const {fields, append, remove} = useFieldArray({
    control: form.control,
    name: 'rows',
  });
  const names = useWatch({control: form.control, name: 'rows'}).map(row =>
    row.name.trim(),
  );
  const serverForm = useServerForm(form, () =>
    updateSettings({fragrances: names.filter(name => name !== '')}),
  );

  const isFull = fields.length >= LIMITS.fragranceCount;
  const suggestions = COMMON_FRAGRANCES.filter(name => !names.includes(name));
  const handleAdd = () => append({name: ''});

  return (
    <ServerFormScreen
      title={t('settings.fragrances.title')}
      serverForm={serverForm}>
      {fields.length === 0 ? (
        <Card>
          <EmptyState
            icon="flower-outline"
            title={t('settings.fragrances.emptyTitle')}
            message={t('settings.fragrances.intro')}
            action={{label: t('settings.fragrances.add'), onPress: handleAdd}}
          />
        </Card>
      ) : (
        <>
          <Footnote>{t('settings.fragrances.intro')}</Footnote>
          <Card>
            {fields.map((field, index) => (
              <TextField
                key={field.id}
                control={form.control}
                name={`rows.${index}.name`}
                label=""
                aria-label={t('settings.fragrances.name', {
                  position: index + 1,
                })}
                placeholder={t('settings.fragrances.placeholder')}
                icon="flower-outline"
                autoCapitalize="words"
                validate={validateLabel}
                trailing={
                  <IconButton
                    icon="close"
                    color="secondaryText"
                    label={t('settings.fragrances.remove', {
                      name: names[index],
                    })}
                    onPress={() => remove(index)}
                  />
                }
              />
            ))}
            {!isFull && (
              <Button
                variant="secondary"
                icon="plus"
                title={t('settings.fragrances.add')}
                onPress={handleAdd}
              />
            )}
          </Card>
        </>
      )}
      {isFull && (
        <Footnote>
          {t('settings.fragrances.limit', {max: LIMITS.fragranceCount})}
        </Footnote>
      )}
      {!isFull && suggestions.length > 0 && (
        <Section title={t('settings.fragrances.suggestions')}>
          <ChipRow>
            {suggestions.map(name => (
              <Chip
                key={name}
                icon="plus"
                label={name}
                onPress={() => append({name}, {shouldFocus: false})}
              />
            ))}
          </ChipRow>
        </Section>
      )}
    </ServerFormScreen>
  );
}
