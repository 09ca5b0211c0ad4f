import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectUser} from '../../store/session/selectors';
import {AccountLink} from './AccountLink';
import {WelcomeHeading, WelcomeLayout} from './WelcomeLayout';

export function OnboardingScreen({navigation}: ScreenProps<'Onboarding'>) {
  const {t} = useTranslation();
  const user = useAppSelector(selectUser);
  return (
    <WelcomeLayout>
      <WelcomeHeading
        title={t('auth.onboarding.title', {name: user?.displayName})}
        message={t('auth.onboarding.message')}
      />
      <ListGroup>
        <ListRow
          icon="store-plus-outline"
          title={t('auth.createBusiness.title')}
          subtitle={t('auth.onboarding.createHint')}
          onPress={() => navigation.navigate('CreateBusiness')}
        />
        <ListRow
          icon="ticket-confirmation-outline"
          tone="success"
          title={t('auth.join.title')}
          subtitle={t('auth.onboarding.joinHint')}
          onPress={() => navigation.navigate('JoinBusiness')}
        />
      </ListGroup>
      <AccountLink />
    </WelcomeLayout>
  );
}
