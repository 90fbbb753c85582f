import { useLayoutEffect, useMemo, useState } from 'react';

import { DRILL_KINDS } from '../../constants/practice';
import { useSettings } from '../../contexts/SettingsContext';
import { useCollection } from '../../hooks/useCollection';
import { useStoredValues } from '../../hooks/useStoredValues';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { listPrompts } from '../../lib/practice/prompts';
import { findLevel } from '../../lib/practice/setups';
import DrillSummary from './DrillSummary';
import ScoredDrill from './ScoredDrill';
import TimedDrill from './TimedDrill';

/** A running drill, then its summary. Route params: `{ setup, presetId, promptIds? }`; `promptIds` narrows the setup. */
export default function DrillScreen({ navigation, route }) {
  const [{ setup, presetId, promptIds }, setDrill] = useState(route.params);
  // Null while the drill runs.
  const [totals, setTotals] = useState(null);
  const { levels, setupStoreName } = DRILL_KINDS[setup.kind];
  const { tuningPitches, fretCount } = useSettings();
  const { updateValues: updateStoredSetup } = useStoredValues(setupStoreName);
  const { isLoaded: areScoresLoaded } = useCollection('practiceScores');
  const { isLandscape } = useWindowLayout();
  const prompts = useMemo(
    () =>
      listPrompts(setup, { tuningPitches, fretCount }).filter(({ id }) => promptIds?.includes(id) ?? true),
    [setup, promptIds, tuningPitches, fretCount],
  );
  const level = promptIds ? undefined : findLevel(setup);
  const nextLevel = level && levels[levels.indexOf(level) + 1];

  const headerShown = !isLandscape || totals !== null;
  useLayoutEffect(() => navigation.setOptions({ headerShown }), [navigation, headerShown]);

  function finishDrill(finalTotals) {
    if (finalTotals.promptCount === 0) navigation.goBack();
    else setTotals(finalTotals);
  }

  function startNextLevel() {
    updateStoredSetup(nextLevel.selection);
    setDrill({ setup: { ...setup, ...nextLevel.selection }, presetId: nextLevel.id });
    setTotals(null);
  }

  if (totals) {
    return (
      <DrillSummary
        totals={totals}
        nextLevel={nextLevel}
        onStartNextLevel={startNextLevel}
        onRepeat={() => setTotals(null)}
        onDone={navigation.goBack}
      />
    );
  }
  const Drill = setup.mode === 'timed' ? TimedDrill : ScoredDrill;
  return (
    areScoresLoaded && <Drill setup={setup} presetId={presetId} prompts={prompts} onFinish={finishDrill} />
  );
}
