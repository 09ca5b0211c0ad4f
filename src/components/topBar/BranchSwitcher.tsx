import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {
  selectActiveBranches,
  selectCurrentBranch,
} from '../../store/business/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {switchBranch} from '../../store/preferences/thunks';
import {selectIsOwner} from '../../store/session/selectors';
import {Button} from '../controls/Button';
import {Touchable} from '../controls/Touchable';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {OptionSheet} from '../sheets/OptionSheet';
import {SyncCaption} from './SyncCaption';

/** The selected branch's name. For an owner, it opens the list of branches. */
export function BranchSwitcher() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOwner = useAppSelector(selectIsOwner);
  const currentBranch = useAppSelector(selectCurrentBranch);
  const branches = useAppSelector(selectActiveBranches);
  const [isOpen, setIsOpen] = useState(false);
  const containerStyle = tw`min-h-12 flex-1 justify-center pl-3`;

  if (!isOwner) {
    return (
      <View style={containerStyle}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {currentBranch.name}
        </Text>
        <SyncCaption />
      </View>
    );
  }

  function handleManagePress() {
    setIsOpen(false);
    navigation.navigate('BranchList');
  }

  return (
    <>
      <Touchable
        aria-label={t('navigation.switchBranchLabel', {
          name: currentBranch.name,
        })}
        onPress={() => setIsOpen(true)}
        style={containerStyle}>
        <View style={tw`flex-row items-center gap-1`}>
          <Text
            variant="title"
            color="primaryText"
            numberOfLines={1}
            style={tw`shrink`}>
            {currentBranch.name}
          </Text>
          <Icon name="chevron-down" color="primaryText" />
        </View>
        <SyncCaption />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={t('navigation.switchBranch')}
        options={branches.map(branch => ({
          value: branch.id,
          label: branch.name,
          description: branch.address,
          icon: 'store-outline',
        }))}
        value={currentBranch.id}
        onChange={branchId => dispatch(switchBranch(branchId))}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            variant="secondary"
            title={t('navigation.manageBranches')}
            onPress={handleManagePress}
          />
        }
      />
    </>
  );
}
