import { append } from '../model/groups';
import { OPERATORS, type TimetableOperator } from './operators';

function fareTable(age: string, pence: number): string {
  return `<FareTable id="${age}">
    <pricesFor><PreassignedFareProductRef ref="day"/><UserProfileRef ref="${age}"/></pricesFor>
    <prices><TimeIntervalPrice id="${age}"><Amount>${(pence / 100).toFixed(2)}</Amount></TimeIntervalPrice></prices>
  </FareTable>`;
}

function dayTicket(operators: readonly string[], pence: number): string {
  return `<PublicationDelivery xmlns="http://www.netex.org.uk/netex"><dataObjects><FareFrame id="fares">
    <usageParameters>
      <UserProfile id="adult"><UserType>adult</UserType></UserProfile>
      <UserProfile id="child"><UserType>child</UserType></UserProfile>
    </usageParameters>
    <fareProducts><PreassignedFareProduct id="day">
      <Name>Day ticket</Name>
      <validityParameterAssignments><GenericParameterAssignment id="operators"><validityParameters>
        ${operators.map((key) => `<OperatorRef ref="noc:${key}"/>`).join('')}
      </validityParameters></GenericParameterAssignment></validityParameterAssignments>
      <ProductType>dayPass</ProductType>
    </PreassignedFareProduct></fareProducts>
    <fareTables>${fareTable('adult', pence)}${fareTable('child', pence / 2)}</fareTables>
  </FareFrame></dataObjects></PublicationDelivery>`;
}

/** The sample's day tickets, as NeTEx, which can say that they end with the day. Children pay half. */
export function dayTicketFiles(): Record<string, string> {
  const networks = new Map<string, [key: string, pence: number][]>();
  for (const [key, { network = key, dayTicketPence }] of Object.entries<TimetableOperator>(OPERATORS)) {
    if (dayTicketPence) append(networks, network, [key, dayTicketPence]);
  }
  return Object.fromEntries(
    [...networks].map(([network, sellers]) => [
      `${network}.xml`,
      dayTicket(
        sellers.map(([key]) => key),
        sellers[0][1],
      ),
    ]),
  );
}
