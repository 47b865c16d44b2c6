- id: communications
  name: Communications, human relations and interviewing
  shortName: Communications
  group: core
  order: 1
- id: judgment
  name: Judgment and analysis
  shortName: Judgment
  group: core
  order: 2
- id: ethics
  name: Ethics
  shortName: Ethics
  group: core
  order: 3
- id: legal-research
  name: Legal research
  shortName: Legal research
  group: core
  order: 4
- id: legal-system
  name: American legal system
  shortName: Legal system
  group: substantive
  order: 5
- id: administrative-law
  name: Administrative law
  shortName: Administrative law
  group: substantive
  order: 6
- id: bankruptcy
  name: Bankruptcy
  shortName: Bankruptcy
  group: substantive
  order: 7
- id: business-organizations
  name: Business organizations
  shortName: Business
  group: substantive
  order: 8
- id: contracts
  name: Contracts
  shortName: Contracts
  group: substantive
  order: 9
- id: family-law
  name: Family law
  shortName: Family law
  group: substantive
  order: 10
- id: criminal-law
  name: Criminal law and procedure
  shortName: Criminal law
  group: substantive
  order: 11
- id: litigation
  name: Litigation
  shortName: Litigation
  group: substantive
  order: 12
- id: probate
  name: Probate and estate planning
  shortName: Probate
  group: substantive
  order: 13
- id: real-estate
  name: Real estate
  shortName: Real estate
  group: substantive
  order: 14
- id: torts
  name: Torts
  shortName: Torts
  group: substantive
  order: 15
