import type { ReactNode } from 'react';

import type { Connection } from '../../types/model';
import { adviceText, findingText } from '../../values/diagnostics/findingText';
import { type Finding, isOngoing } from '../../values/diagnostics/unitReports';
import { Banner } from '../ui/Banner';

/** More would push the figures off a small screen. The rest stand with their units. */
const MAX_SHOWN = 2;

export function Findings({
  findings,
  connection,
}: {
  findings: Finding[];
  connection: Connection;
}): ReactNode {
  const moreFailing = findings.slice(MAX_SHOWN).filter(({ trouble }) => isOngoing(trouble)).length;
  return (
    <>
      {findings.slice(0, MAX_SHOWN).map((finding) => (
        <Banner
          key={finding.unitId ?? 'link'}
          tone={isOngoing(finding.trouble) ? 'failure' : 'notice'}
          message={findingText(finding, connection)}
          advice={adviceText(finding.trouble, connection.target)}
        />
      ))}
      {moreFailing > 0 && <Banner tone="failure" message={`${moreFailing} more failing, marked below`} />}
    </>
  );
}
