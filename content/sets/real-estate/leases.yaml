id: real-estate-leases
areaId: real-estate
title: Landlord and tenant
order: 5
isPremium: true
keyRules:
  - >-
    A lease for a fixed term ends on its own, while a periodic tenancy renews until proper notice
    is given.
  - Nearly every state implies a warranty of habitability in residential leases.
  - >-
    An assignment transfers the whole remaining term and a sublease transfers less, but neither
    releases the original tenant.
  - In most states a residential landlord must evict through the courts, not by lockout.
  - >-
    The Fair Housing Act bars discrimination based on race, color, religion, sex, national origin,
    familial status or disability.
items:
  - id: real-estate-leases-tenancy-for-years
    kind: term
    prompt: Tenancy for years
    answer: A leasehold with a fixed beginning and end.
    explanation: Despite its name, it can last a week or a month.
    authority: Common law of landlord and tenant
  - id: real-estate-leases-periodic-tenancy
    kind: term
    prompt: Periodic tenancy
    answer: A leasehold that renews for successive intervals until one side gives notice.
    explanation: A month-to-month rental is the usual example.
    authority: Common law of landlord and tenant
  - id: real-estate-leases-tenancy-at-will
    kind: term
    prompt: Tenancy at will
    answer: >-
      Permitted occupancy with no set term or interval, which either side may end at any time.
    explanation: Many statutes now require some notice before it ends.
    authority: Common law of landlord and tenant
  - id: real-estate-leases-tenancy-at-sufferance
    kind: term
    prompt: Tenancy at sufferance
    answer: The status of a renter who stays without permission after the lease has ended.
    explanation: Such a person is called a holdover.
    authority: Common law of landlord and tenant
  - id: real-estate-leases-sublease
    kind: term
    prompt: Sublease
    answer: A tenant's transfer of possession for less than the whole remaining term.
    explanation: The original tenant becomes the new occupant's landlord.
    authority: Common law of landlord and tenant
  - id: real-estate-leases-constructive-eviction
    kind: term
    prompt: Constructive eviction
    answer: A landlord's interference so serious that it drives the tenant to leave.
    explanation: It breaches the covenant of quiet enjoyment and ends the duty to pay rent.
    authority: Common law of landlord and tenant
  - id: real-estate-leases-habitability
    kind: term
    prompt: Warranty of habitability
    answer: A landlord's implied promise that a dwelling is safe and fit to live in.
    explanation: Housing codes often supply the standard.
    authority: Modern majority rule
  - id: real-estate-leases-unlawful-detainer
    kind: term
    prompt: Unlawful detainer
    answer: A summary court action by which a landlord recovers possession.
    explanation: Some states call it summary process or forcible entry and detainer.
    authority: State eviction statutes
  - id: real-estate-leases-triple-net-lease
    kind: term
    prompt: Triple net lease
    answer: >-
      A rental under which the tenant pays taxes, insurance and maintenance as well as rent.
    explanation: Under a gross lease, the landlord pays those costs.
    authority: Standard commercial leasing practice
  - id: real-estate-leases-ground-lease
    kind: term
    prompt: Ground lease
    answer: A long-term rental of land on which the tenant puts up its own building.
    explanation: The building usually passes to the landowner when the term ends.
    authority: Standard commercial leasing practice
  - id: real-estate-leases-building-sold
    kind: tf
    prompt: The sale of an apartment building ends the existing tenants' leases.
    answer: false
    explanation: >-
      The buyer takes the building subject to the leases and becomes the new landlord. An ordinary
      sale does not end a lease unless the lease says so, although foreclosure of an earlier
      mortgage can.
    authority: Common law of landlord and tenant
  - id: real-estate-leases-oral-three-years
    kind: tf
    prompt: >-
      In most states, a three-year lease must be in writing to be enforced for its full term.
    answer: true
    explanation: >-
      The Statute of Frauds in most states covers leases longer than one year. Shorter leases
      may be oral.
    authority: Statute of Frauds
  - id: real-estate-leases-silent-on-transfer
    kind: tf
    prompt: >-
      At common law, a tenant for a fixed term may assign the lease without consent if the lease
      is silent.
    answer: true
    explanation: >-
      Leaseholds are freely transferable unless the lease or a statute restricts transfer. That
      is why most leases contain a consent clause.
    authority: Common law of landlord and tenant
  - id: real-estate-leases-rent-discount-waiver
    kind: tf
    prompt: >-
      In most states, a residential tenant can agree to accept unfit living conditions in exchange
      for lower rent.
    answer: false
    explanation: >-
      Most states treat the basic warranty of habitability as nonwaivable. A discount does not
      excuse an unsafe dwelling.
    authority: Modern majority rule
  - id: real-estate-leases-reletting
    kind: tf
    prompt: >-
      In most states, a residential landlord must make reasonable efforts to relet a unit that
      a tenant abandons.
    answer: true
    explanation: >-
      Most states now require mitigation. The older rule let the landlord leave the unit empty
      and collect the full rent.
    authority: Modern majority rule
  - id: real-estate-leases-end-of-term
    kind: mcq
    prompt: >-
      A lease runs from January 1 through December 31 and says nothing about notice. At common
      law, what notice is needed to end it on December 31?
    options:
      - None
      - Thirty days
      - Six months
      - Sixty days
    answer: None
    explanation: >-
      A fixed term expires on its own. Six months is the common-law notice for a year-to-year
      periodic tenancy.
    authority: Common law of landlord and tenant
  - id: real-estate-leases-rent-after-expiration
    kind: mcq
    prompt: >-
      A residential tenant stays after her lease expires. She keeps paying monthly rent, and the
      landlord keeps accepting it. In most states, what does she now have?
    options:
      - A periodic tenancy
      - A revocable license
      - A life tenancy
      - A tenancy at sufferance
    answer: A periodic tenancy
    explanation: >-
      Accepting rent from a holdover creates a new periodic tenancy. She was a tenant at sufferance
      only until the landlord consented.
    authority: Common law, majority rule
  - id: real-estate-leases-assignee-defaults
    kind: mcq
    prompt: >-
      A tenant assigns her lease with the landlord's consent but gets no release. The assignee,
      still in possession, stops paying. Whom may the landlord hold liable for the rent?
    options:
      - Only the original tenant
      - Both the original tenant and the assignee
      - Neither, until the lease expires
      - Only the assignee
    answer: Both the original tenant and the assignee
    explanation: >-
      The tenant is still bound by privity of contract, and the assignee by privity of estate.
      Consent to an assignment is not a release.
    authority: Common law of landlord and tenant
  - id: real-estate-leases-summer-occupant
    kind: mcq
    prompt: >-
      With two years left on a lease, a tenant rents the unit to a student for the summer. The
      student makes no promise to the landlord. At common law, who owes the landlord the summer
      rent?
    options:
      - The tenant
      - The student first, then the tenant as surety
      - The tenant and the student jointly
      - The student
    answer: The tenant
    explanation: >-
      This is a sublease, so the student has no privity with the landlord. An assignee, by contrast,
      would be directly liable.
    authority: Common law of landlord and tenant
  - id: real-estate-leases-changed-locks
    kind: mcq
    prompt: >-
      A residential tenant is two months behind. The landlord changes the locks while she is at
      work. In most states, is this lawful?
    options:
      - Yes, because there was no breach of the peace
      - Yes, if the lease reserves a right of reentry
      - No, because he must obtain a court order for possession
      - No, unless she is three months behind
    answer: No, because he must obtain a court order for possession
    explanation: >-
      Most states forbid self-help eviction from a dwelling. Acting peaceably or under a lease
      clause does not replace the court process.
    authority: Modern majority rule
  - id: real-estate-leases-flooded-shop
    kind: mcq
    prompt: >-
      A shop floods repeatedly because the landlord will not fix the roof as promised. The tenant
      stays open there for two more years and then claims constructive eviction. What is the main
      weakness?
    options:
      - The tenant did not move out
      - The landlord did not intend harm
      - The lease is not residential
      - The landlord never entered the shop
    answer: The tenant did not move out
    explanation: >-
      The tenant must leave within a reasonable time to claim constructive eviction. The doctrine
      does apply to commercial leases.
    authority: Common law, majority rule
  - id: real-estate-leases-unfit-condition
    kind: mcq
    prompt: Which condition most clearly breaches the implied warranty of habitability?
    options:
      - No heat in January
      - A broken window blind
      - Faded paint in the bedroom
      - A closed swimming pool
    answer: No heat in January
    explanation: >-
      The warranty covers conditions that threaten health or safety. Cosmetic flaws and lost amenities
      generally do not qualify.
    authority: Modern majority rule
  - id: real-estate-leases-code-complaint
    kind: mcq
    prompt: >-
      A month-to-month tenant who is current on rent reports code violations to the city. A week
      later the landlord serves a termination notice. What is her best defense?
    options:
      - Constructive eviction
      - Commercial impracticability
      - Retaliatory eviction
      - Adverse possession
    answer: Retaliatory eviction
    explanation: >-
      Most states bar ending a tenancy to punish a good-faith complaint. Constructive eviction
      concerns a tenant driven out by conditions.
    authority: Modern majority rule
  - id: real-estate-leases-deposit-deduction
    kind: mcq
    prompt: >-
      A tenant moves out after four years. In most states, which cost may the landlord deduct
      from the security deposit?
    options:
      - Repainting walls that faded in sunlight
      - Replacing a door that the tenant's guest kicked in
      - Upgrading a working stove
      - Replacing carpet worn by ordinary use
    answer: Replacing a door that the tenant's guest kicked in
    explanation: >-
      A deposit covers unpaid rent and damage beyond ordinary wear and tear. Fading and normal
      carpet wear are the landlord's costs.
    authority: State security deposit statutes
  - id: real-estate-leases-adults-only
    kind: mcq
    prompt: >-
      The owner of a 40-unit building that is not housing for older persons refuses to rent to
      anyone with children. On which basis does this discriminate in violation of the Fair Housing
      Act?
    options:
      - Familial status
      - Marital status
      - Source of income
      - Age
    answer: Familial status
    explanation: >-
      The Act protects households with children under 18. Age and marital status are not federal
      fair housing categories, although some states add them.
    authority: 42 U.S.C. § 3604(a)
  - id: real-estate-leases-guide-dog
    kind: mcq
    prompt: >-
      A large apartment complex has a no-pets rule. A blind applicant needs a guide dog. What
      does the Fair Housing Act require of the landlord?
    options:
      - Making an exception as a reasonable accommodation
      - Referring her to a building that allows pets
      - Nothing, if the rule applies to everyone
      - Dropping the rule for every tenant
    answer: Making an exception as a reasonable accommodation
    explanation: >-
      A landlord must adjust rules when needed to give a person with a disability equal use of
      a dwelling. Applying the rule evenly is no defense.
    authority: 42 U.S.C. § 3604(f)(3)(B)
  - id: real-estate-leases-neighborhood-selection
    kind: mcq
    prompt: >-
      A rental agent shows apartments in one neighborhood to white applicants and in another to
      Black applicants with the same needs. What is this unlawful practice called?
    options:
      - Blockbusting
      - Redlining
      - Spot zoning
      - Steering
    answer: Steering
    explanation: >-
      Steering directs people to or from areas because of a protected trait. Redlining is denying
      loans or insurance by neighborhood.
    authority: 42 U.S.C. § 3604(a)
  - id: real-estate-leases-pizza-ovens
    kind: mcq
    prompt: >-
      A restaurant tenant bolts down pizza ovens. The lease is silent about them. May the tenant
      remove them before the term ends?
    options:
      - Yes, if it repairs any damage
      - No, because they are attached to the building
      - Yes, if it pays the landlord their value
      - No, unless the landlord agrees in writing
    answer: Yes, if it repairs any damage
    explanation: >-
      A tenant may remove trade fixtures installed for its business. Attachment does not give
      them to the landlord if they are removed in time.
    authority: Common law, majority rule
  - id: real-estate-leases-share-of-sales
    kind: mcq
    prompt: >-
      A store's rent is $4,000 a month plus 3 percent of its gross sales. What kind of lease is
      this?
    options:
      - An index lease
      - A proprietary lease
      - A graduated lease
      - A percentage lease
    answer: A percentage lease
    explanation: >-
      A percentage lease ties part of the rent to the tenant's sales. A graduated lease raises
      the rent by set steps on set dates.
    authority: Standard commercial leasing practice
  - id: real-estate-leases-confirming-lease-status
    kind: mcq
    prompt: >-
      The buyer of an office building wants each tenant to confirm the rent, the term and that
      the landlord is not in default. What should the paralegal prepare?
    options:
      - Notices to quit
      - Lien waivers
      - Estoppel certificates
      - Memoranda of lease for recording
    answer: Estoppel certificates
    explanation: >-
      An estoppel certificate binds the tenant to the facts that it states. A memorandum of lease
      only gives record notice that a lease exists.
    authority: Standard commercial leasing practice
  - id: real-estate-leases-landlord-entry
    kind: mcq
    prompt: >-
      Under the Uniform Residential Landlord and Tenant Act, when may a landlord enter an occupied
      unit without notice or consent?
    options:
      - To stop a burst pipe from flooding it
      - To make a routine annual inspection
      - To show it to a prospective buyer
      - To repaint it before the next tenant arrives
    answer: To stop a burst pipe from flooding it
    explanation: >-
      An emergency permits immediate entry. Showings, inspections and routine work call for advance
      notice and a reasonable hour.
    authority: Uniform Residential Landlord and Tenant Act
