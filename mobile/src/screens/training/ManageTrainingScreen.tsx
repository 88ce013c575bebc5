import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useModules, useModuleTools, useRetiredModules } from '../../api/training';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { Button, IconButton } from '../../components/ui/Button';
import { ArrowUpIcon, GraduationCapIcon, PencilIcon, PlusIcon } from '../../components/ui/icons';
import { RowCard } from '../../components/ui/Row';
import { Segments } from '../../components/ui/Segments';
import { countOf } from '../../format/words';
import { failureOf } from '../../network/api-error';
import { useAppNavigation } from '../../routing/routes';

const VIEWS = { listed: 'Listed', retired: 'Retired' };

export function ManageTrainingScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [view, setView] = useState<keyof typeof VIEWS>('listed');
  const reads = { listed: useModules(), retired: useRetiredModules() };
  const { reorder } = useModuleTools();

  /** The server puts the modules that are named first, and keeps the rest in their order. */
  async function moveUp(id: string, index: number): Promise<void> {
    const seenIds = reads.listed.data?.map((module) => module.id) ?? [];
    try {
      await reorder([...seenIds.slice(0, index - 1), id], seenIds);
    } catch (error) {
      if (failureOf(error) === 'refused') await reads.listed.refetch();
      throw error;
    }
  }

  return (
    <Screen
      title="Manage training"
      footer={
        <Button
          title="New module"
          icon={PlusIcon}
          onPress={() => navigation.navigate('NewModule')}
        />
      }
    >
      <List
        read={reads[view]}
        header={<Segments choices={VIEWS} value={view} onChange={setView} />}
        empty={{
          icon: GraduationCapIcon,
          title: 'No modules here',
          hint: 'Volunteers see listed modules. A retired one can be brought back.',
        }}
        renderItem={({ id, title, points }, index) => (
          <RowCard
            title={title}
            caption={countOf(points, 'point')}
            tail={
              <View className="-mr-3 flex-row">
                {view === 'listed' && index > 0 && (
                  <IconButton
                    label={`Move ${title} up`}
                    icon={ArrowUpIcon}
                    onPress={() => moveUp(id, index)}
                  />
                )}
                <IconButton
                  label={`Edit ${title}`}
                  icon={PencilIcon}
                  onPress={() => navigation.navigate('EditModule', { id })}
                />
              </View>
            }
          />
        )}
      />
    </Screen>
  );
}
