import {useTranslation} from 'react-i18next';
import {Avatar, ListGroup, ListRow, Section, TabScreen} from '../../components';
import type {TabScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectIsOwner, selectUser} from '../../store/session/selectors';
import {PhoneSection} from './PhoneSection';
import {SettingsSection} from './SettingsSection';

export function MoreScreen({navigation}: TabScreenProps<'More'>) {
  const {t} = useTranslation();
  const isOwner = useAppSelector(selectIsOwner);
  const user = useAppSelector(selectUser);

  return (
    <TabScreen>
      <ListGroup>
        {isOwner && (
          <ListRow
            icon="chart-bar"
            title={t('more.reports')}
            onPress={() => navigation.navigate('Reports')}
          />
        )}
        <ListRow
          icon="cash-register"
          title={t('more.drawer')}
          onPress={() => navigation.navigate('Drawer')}
        />
        <ListRow
          icon="wallet-outline"
          title={t('more.expenses')}
          onPress={() => navigation.navigate('ExpenseList')}
        />
        {isOwner && (
          <ListRow
            icon="tag-outline"
            title={t('more.services')}
            onPress={() => navigation.navigate('ServiceList')}
          />
        )}
        {isOwner && (
          <ListRow
            icon="history"
            title={t('more.activity')}
            onPress={() => navigation.navigate('ActivityLog')}
          />
        )}
      </ListGroup>
      {isOwner && <SettingsSection />}
      <PhoneSection />
      <Section title={t('more.signedIn')}>
        <ListGroup>
          <ListRow
            leading={<Avatar name={user?.displayName ?? ''} />}
            title={t('account.title')}
            subtitle={user?.email}
            onPress={() => navigation.navigate('Account')}
          />
        </ListGroup>
      </Section>
    </TabScreen>
  );
}
