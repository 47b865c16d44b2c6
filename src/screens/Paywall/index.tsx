import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { Screen } from '../../components/templates/Screen';

export function PaywallScreen() {
  return <Screen header={<ScreenHeader leaveAction="close" />}>{null}</Screen>;
}
