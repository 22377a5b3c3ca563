import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { PhotoImport } from '@/hooks/photos/usePhotoImport';
import type { ImportOutcome } from '@/service/photos/PhotoImporter';
import { describeErrorCode } from '@/utils/errorMessages';

const MAX_LISTED_NAMES = 5;

/** An import's progress, and afterwards the photos that need the user's attention. */
export function ImportStatus({ photoImport }: { photoImport: PhotoImport }): ReactElement | null {
  const { progress, outcomes, dismissOutcomes } = photoImport;
  if (progress) {
    return (
      <Banner
        tone="healthy"
        icon="image-plus"
        message={`Adding photo ${progress.doneCount + 1} of ${progress.totalCount}`}
      >
        <ProgressBar label="Import progress" fraction={progress.doneCount / progress.totalCount} />
      </Banner>
    );
  }
  const report = describeOutcomes(outcomes);
  return report ? (
    <Banner message={report} action={{ title: 'OK', onPress: dismissOutcomes }} />
  ) : null;
}

function describeOutcomes(outcomes: ImportOutcome[]): string {
  const problems = new Set(outcomes.flatMap((outcome) => describeProblem(outcome) ?? []));
  return [...problems]
    .map(
      (problem) =>
        `${listFileNames(outcomes.filter((outcome) => describeProblem(outcome) === problem))}: ${problem}`,
    )
    .join('\n\n');
}

function describeProblem(outcome: ImportOutcome): string | null {
  switch (outcome.kind) {
    case 'added':
      return null;
    case 'undated':
      return 'No date was found. Open a photo marked “No date” to set it.';
    case 'unsupported':
      return `${outcome.typeName} files can't be added. Use JPEG or HEIC photos.`;
    case 'failed':
      return describeErrorCode(outcome.errorCode);
  }
}

function listFileNames(outcomes: ImportOutcome[]): string {
  const names = outcomes
    .slice(0, MAX_LISTED_NAMES)
    .map(({ fileName }) => fileName ?? 'Unnamed photo');
  const hiddenCount = outcomes.length - names.length;
  return names.join(', ') + (hiddenCount > 0 ? ` and ${hiddenCount} more` : '');
}
