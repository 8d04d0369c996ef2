import type { Camera, CameraGroup } from '@kalitka/api-client';
import { ChoiceRow, ImageTile, ListCard, radii, Section, spacing, Text } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface CameraPickerProps {
  cameras: Camera[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function CameraPicker({ cameras, selectedIds, onChange }: CameraPickerProps) {
  const groups = [...new Set(cameras.map((camera) => camera.group))];

  function setSelected(changedCameras: Camera[], isSelected: boolean) {
    const selectedCameras = cameras.filter((camera) =>
      changedCameras.includes(camera) ? isSelected : selectedIds.includes(camera.id),
    );
    onChange(selectedCameras.map(({ id }) => id));
  }

  return groups.map((group) => (
    <CameraGroupPicker
      key={group}
      group={group}
      cameras={cameras.filter((camera) => camera.group === group)}
      selectedIds={selectedIds}
      onSelect={setSelected}
    />
  ));
}

interface CameraGroupPickerProps extends Omit<CameraPickerProps, 'onChange'> {
  group: CameraGroup;
  onSelect(cameras: Camera[], isSelected: boolean): void;
}

function CameraGroupPicker({ group, cameras, selectedIds, onSelect }: CameraGroupPickerProps) {
  const { t } = useTranslation('family');
  const title = t(`cameras.groups.${group}`);
  const areAllSelected = cameras.every(({ id }) => selectedIds.includes(id));
  const toggleLabel = t(areAllSelected ? 'cameras.clearAll' : 'cameras.selectAll');
  const toggleAction = {
    label: toggleLabel,
    'aria-label': `${title}: ${toggleLabel}`,
    onPress: () => onSelect(cameras, !areAllSelected),
  };

  return (
    <Section title={title} action={cameras.length > 1 ? toggleAction : undefined}>
      <ListCard>
        {cameras.map((camera) => (
          <ChoiceRow
            key={camera.id}
            role="checkbox"
            title={camera.name}
            leading={
              <ImageTile
                uri={camera.online ? camera.snapshotUrl : null}
                placeholderIcon="videocam-outline"
                radius={radii.small}
                style={styles.snapshot}
              />
            }
            isChecked={selectedIds.includes(camera.id)}
            onPress={() => onSelect([camera], !selectedIds.includes(camera.id))}
            style={styles.row}
          />
        ))}
      </ListCard>
      {group === 'personal' && (
        <Text variant="detail" color="textSecondary">
          {t('cameras.personalHint')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  snapshot: { width: 64, height: 44 },
});
