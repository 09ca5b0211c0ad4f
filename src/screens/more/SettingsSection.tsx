import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Section} from '../../components';
import {useFormat} from '../../context';
import {
  selectActiveBranches,
  selectBusiness,
  selectMembers,
  selectTemplates,
} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';

export function SettingsSection() {
  const {t} = useTranslation();
  const format = useFormat();
  const {navigate} = useNavigation();
  const business = useAppSelector(selectBusiness);
  const branchCount = useAppSelector(selectActiveBranches).length;
  const memberCount = useAppSelector(selectMembers).filter(
    member => member.active,
  ).length;
  const templateCount = useAppSelector(selectTemplates).filter(
    template => template.enabled,
  ).length;

  return (
    <Section title={t('more.settings')}>
      <ListGroup>
        <ListRow
          icon="calculator-variant-outline"
          title={t('more.rounding')}
          subtitle={t(`more.roundingMode.${business.roundingMode}`, {
            amount: format.rupiah(business.roundingMultiple),
          })}
          onPress={() => navigate('Rounding')}
        />
        <ListRow
          icon="message-text-outline"
          title={t('more.templates')}
          subtitle={t('more.templateCount', {count: templateCount})}
          onPress={() => navigate('TemplateList')}
        />
        <ListRow
          icon="store-outline"
          title={t('more.branches')}
          subtitle={t('more.branchCount', {count: branchCount})}
          onPress={() => navigate('BranchList')}
        />
        <ListRow
          icon="account-tie-outline"
          title={t('more.staff')}
          subtitle={t('more.memberCount', {count: memberCount})}
          onPress={() => navigate('StaffList')}
        />
        <ListRow
          icon="receipt-text-outline"
          title={t('more.receipt')}
          subtitle={t('more.receiptHint')}
          onPress={() => navigate('ReceiptSettings')}
        />
        <ListRow
          icon="flower-outline"
          title={t('more.fragrances')}
          subtitle={
            business.fragrances.slice(0, 3).join(', ') || t('more.noFragrances')
          }
          onPress={() => navigate('Fragrances')}
        />
        <ListRow
          icon="domain"
          title={t('more.business')}
          subtitle={business.name}
          onPress={() => navigate('BusinessSettings')}
        />
        <ListRow
          icon="swap-vertical"
          title={t('more.transfer')}
          subtitle={t('more.transferHint')}
          onPress={() => navigate('DataTransfer')}
        />
      </ListGroup>
    </Section>
  );
}
