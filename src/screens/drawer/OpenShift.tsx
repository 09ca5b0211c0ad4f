import {
  calculateExpectedCash,
  sumEntriesByKind,
  type DrawerShift,
} from '@kilau/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AmountRow,
  AmountText,
  Badge,
  Banner,
  Card,
  Divider,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Text,
  useMemberName,
  type IconName,
} from '../../components';
import {useFormat, useTheme} from '../../context';
import {useAppSelector} from '../../store/hooks';
import {selectIsOwner} from '../../store/session/selectors';

function ActionTile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  const {tw} = useTheme();
  return (
    <Card
      padded={false}
      onPress={onPress}
      style={tw`flex-1 items-center gap-1.5 px-1 py-3`}>
      <IconTile icon={icon} />
      <Text
        variant="small"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Card>
  );
}

/** The expected cash and how it adds up. An employee counts without seeing it. */
function ExpectedCash({
  shift: {opening, uncountedEntries},
}: {
  shift: DrawerShift;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const isOwner = useAppSelector(selectIsOwner);
  return (
    <>
      <View>
        <Text variant="caption" color="secondaryText">
          {t('drawer.expected')}
        </Text>
        {isOwner ? (
          <AmountText>
            {format.rupiah(
              calculateExpectedCash(opening.amount, uncountedEntries),
            )}
          </AmountText>
        ) : (
          <Text variant="subtitle">{t('drawer.expectedHidden')}</Text>
        )}
      </View>
      <Divider />
      <View style={tw`gap-2`}>
        <AmountRow
          label={t('drawer.float')}
          value={format.rupiah(opening.amount)}
        />
        {sumEntriesByKind(uncountedEntries)
          .filter(
            ({kind}) => isOwner || kind === 'cashIn' || kind === 'cashOut',
          )
          .map(({kind, amount}) => (
            <AmountRow
              key={kind}
              label={t(`drawer.entryKind.${kind}`)}
              value={format.signedRupiah(amount)}
            />
          ))}
      </View>
    </>
  );
}

interface OpenShiftProps {
  shift: DrawerShift;
  onMoveCash: (kind: 'cashIn' | 'cashOut') => void;
}

export function OpenShift({shift, onMoveCash}: OpenShiftProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const isOwner = useAppSelector(selectIsOwner);
  const {opening, joinedOpenings, uncountedEntries} = shift;
  const openerName = useMemberName(opening.createdBy);

  return (
    <>
      <Card>
        <Row>
          <Badge
            tone="success"
            icon="lock-open-variant-outline"
            label={t('drawer.isOpen')}
          />
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            style={tw`flex-1`}>
            {`${format.dateTime(opening.createdAt)} · ${openerName}`}
          </Text>
        </Row>
        <ExpectedCash shift={shift} />
      </Card>
      {joinedOpenings.length > 0 && (
        <Banner tone="primary" message={t('drawer.joinedOpening')} />
      )}
      <Row style={tw`items-stretch`}>
        <ActionTile
          icon="cash-plus"
          label={t('drawer.entryKind.cashIn')}
          onPress={() => onMoveCash('cashIn')}
        />
        <ActionTile
          icon="cash-minus"
          label={t('drawer.entryKind.cashOut')}
          onPress={() => onMoveCash('cashOut')}
        />
        <ActionTile
          icon="cart-outline"
          label={t('expenses.add')}
          onPress={() => navigation.navigate('ExpenseForm')}
        />
      </Row>
      {isOwner && uncountedEntries.length > 0 && (
        <ListGroup>
          <ListRow
            icon="format-list-bulleted"
            title={t('drawer.entries')}
            subtitle={t('drawer.entryCount', {count: uncountedEntries.length})}
            onPress={() =>
              navigation.navigate('DrawerShift', {openingId: opening.id})
            }
          />
        </ListGroup>
      )}
    </>
  );
}
