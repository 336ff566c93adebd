import type { ReactElement } from 'react';

import type { ToolSettings } from '@/api/host-settings';
import type { RowProps } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useHostSetup } from '@/hooks/use-host-setup';
import { updateToolSettings } from '@/stores/hosts';

type SwitchedTool = {
  [Name in keyof ToolSettings]: ToolSettings[Name] extends boolean ? Name : never;
}[keyof ToolSettings];

export function ToolSwitch({ tool, ...rowProps }: { tool: SwitchedTool } & RowProps): ReactElement {
  const isOn = useHostSetup(({ tools }) => tools[tool]);
  return <SwitchRow {...rowProps} isOn={isOn} onChange={(value) => updateToolSettings({ [tool]: value })} />;
}
