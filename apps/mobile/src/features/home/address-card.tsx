import type { Address } from '@kalitka/api-client';
import {
  Card,
  DividedRows,
  ScalePressable,
  StatusPill,
  spacing,
  Text,
  TitleBlock,
} from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAddressLine } from '@/features/addresses/use-address-line';
import { CameraStrip } from '@/features/cameras/grid/camera-strip';
import { DoorRow } from '@/features/doors/door-row';
import { useAppDispatch } from '@/store/hooks';
import { activeAddressSelected } from '@/store/preferences-slice';

interface AddressCardProps {
  address: Address;
  isActive: boolean;
  isOnlyAddress: boolean;
}

export function AddressCard({ address, isActive, isOnlyAddress }: AddressCardProps) {
  const { t } = useTranslation('addresses');
  const dispatch = useAppDispatch();
  const addressLine = useAddressLine(address);
  const isHighlighted = isActive && !isOnlyAddress;
  const selectAddress = () => dispatch(activeAddressSelected(address.id));

  return (
    // The whole card takes a tap. Screen readers get its header instead, so the buttons stay reachable.
    <Pressable accessible={false} tabIndex={-1} onPress={selectAddress}>
      <Card isHighlighted={isHighlighted}>
        <ScalePressable
          role="radio"
          aria-checked={isActive}
          aria-label={`${address.label}, ${addressLine}`}
          haptic="selection"
          onPress={selectAddress}
          style={styles.header}
        >
          <TitleBlock title={address.label} subtitle={addressLine} style={styles.title} />
          <View style={styles.pills}>
            {isHighlighted && <StatusPill tone="accent" label={t('active')} />}
            {address.role === 'family' && <StatusPill tone="info" label={t('family')} />}
          </View>
        </ScalePressable>
        <CameraStrip addressId={address.id} />
        {address.doors.length === 0 ? (
          <Text variant="detail" color="textSecondary">
            {t('noDoors')}
          </Text>
        ) : (
          <View style={styles.doors}>
            <DividedRows>
              {address.doors.map((door) => (
                <DoorRow key={door.id} door={door} />
              ))}
            </DividedRows>
          </View>
        )}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  pills: { alignItems: 'flex-end', gap: spacing.xs },
  doors: { marginVertical: -spacing.sm },
});
