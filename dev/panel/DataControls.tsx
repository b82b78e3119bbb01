import { useRuntime } from '@/shared/store/RuntimeContext';

import { PanelButton, PanelChoice, PanelRow } from './PanelControls';
import { useDevSettings } from '../devSettings';
import { switchToMemoryStorage } from '../fakes/storage';
import { createSampleData } from '../sampleData/sampleData';
import { createSyntheticData, DATA_SIZES, type DataSize } from '../sampleData/syntheticData';

export function DataControls() {
  const { store, actions, services } = useRuntime();
  const { storageOutcome } = useDevSettings();

  function getSampleOptions() {
    return { nowMs: services.clock.getNowMs(), settings: store.getState().data.settings };
  }

  async function loadIntoMemory(size: DataSize): Promise<void> {
    await actions.loadHistory();
    switchToMemoryStorage();
    await actions.replaceData(createSyntheticData(size, getSampleOptions()));
  }

  return (
    <>
      <PanelRow title="Data">
        <PanelButton
          label="Load sample data"
          onPress={() => actions.replaceData(createSampleData(getSampleOptions()))}
        />
        <PanelButton label="Clear data" onPress={actions.deleteAllData} />
      </PanelRow>
      <PanelRow title="Until reload">
        <PanelButton label="Load one month" onPress={() => loadIntoMemory(DATA_SIZES.oneMonth)} />
        <PanelButton label="Load five years" onPress={() => loadIntoMemory(DATA_SIZES.fiveYears)} />
      </PanelRow>
      <PanelChoice
        title="Storage"
        options={['succeed', 'failWrites', 'failReads']}
        value={storageOutcome}
        onChange={(outcome) => useDevSettings.setState({ storageOutcome: outcome })}
      />
    </>
  );
}
