import { cast } from './cast';
import { contactFor, inventName } from './people';
import type { Simulation } from './Simulation';
import type { Habit, Treatment } from './treatment';

/** The keys of a practitioner, a branch and a service. */
export interface Offer {
  practitioner: string;
  branch: string;
  service: string;
}

/** Brings in new clients, each with a name and a number of their own. */
export class Caseload {
  private readonly names = new Set(cast.map(({ name }) => name));
  private readonly treatments: Treatment[] = [];

  constructor(readonly sim: Simulation) {}

  takeOn(offer: Offer, { name = this.unusedName(), habit = this.someHabit() } = {}): Treatment {
    const { sim } = this;
    const treatment = {
      sim,
      who: sim.practitioner(offer.practitioner),
      branch: sim.branch(offer.branch),
      service: sim.service(offer.service),
      client: { id: sim.newId(), ...contactFor(name, this.treatments.length) },
      habit,
    };
    this.names.add(name);
    this.treatments.push(treatment);
    return treatment;
  }

  named(name: string): Treatment | undefined {
    return this.treatments.find(({ client }) => client.name === name);
  }

  private unusedName(): string {
    const name = inventName(this.sim.dice);
    return this.names.has(name) ? this.unusedName() : name;
  }

  private someHabit(): Habit {
    return this.sim.dice.weighted({ card: 12, cash: 4, transfer: 3, inBatches: 2 });
  }
}
