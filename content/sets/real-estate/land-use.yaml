id: real-estate-land-use
areaId: real-estate
title: Easements, possession and land use
order: 6
isPremium: true
keyRules:
  - An easement may arise by grant, implication, necessity or prescription.
  - >-
    An appurtenant easement passes with the land that it benefits, and nonuse alone does not end
    it.
  - >-
    Adverse possession must be actual, open, hostile, exclusive and continuous for the statutory
    period.
  - Private covenants and public zoning apply independently, so an owner must obey both.
  - >-
    Government may take private property only for public use and must pay just compensation.
items:
  - id: real-estate-land-use-easement-appurtenant
    kind: term
    prompt: Easement appurtenant
    answer: A lasting right to use another's land that benefits a particular parcel.
    explanation: A driveway across a neighbor's lot is the classic example.
    authority: Common law of servitudes
  - id: real-estate-land-use-easement-in-gross
    kind: term
    prompt: Easement in gross
    answer: >-
      A lasting right to use another's land that benefits a person or company, not a parcel.
    explanation: Utility lines commonly rest on one.
    authority: Common law of servitudes
  - id: real-estate-land-use-servient-estate
    kind: term
    prompt: Servient estate
    answer: The parcel that is burdened by another's right of use.
    explanation: The parcel that enjoys the benefit is the dominant estate.
    authority: Common law of servitudes
  - id: real-estate-land-use-profit
    kind: term
    prompt: Profit a prendre
    answer: A right to enter another's land and remove resources such as timber or gravel.
    explanation: The right to take something sets it apart from an ordinary easement.
    authority: Common law of servitudes
  - id: real-estate-land-use-restrictive-covenant
    kind: term
    prompt: Restrictive covenant
    answer: A private promise that limits how land may be used and can bind later owners.
    explanation: Subdivision declarations often contain many of them.
    authority: Common law of servitudes
  - id: real-estate-land-use-adverse-possession
    kind: term
    prompt: Adverse possession
    answer: >-
      Gaining title to land by occupying it openly and without permission for a statutory period.
    explanation: Similar use without exclusive occupancy yields only a prescriptive easement.
    authority: Common law, majority rule
  - id: real-estate-land-use-color-of-title
    kind: term
    prompt: Color of title
    answer: A claim to land that rests on a document that seems valid but is defective.
    explanation: In many states it shortens the period that an occupant needs to gain ownership.
    authority: Common law, majority rule
  - id: real-estate-land-use-variance
    kind: term
    prompt: Variance
    answer: Official permission to depart from a zoning rule because of hardship.
    explanation: The hardship must arise from the land and not be the owner's own doing.
    authority: State zoning enabling acts
  - id: real-estate-land-use-nonconforming-use
    kind: term
    prompt: Nonconforming use
    answer: >-
      An activity on land that was lawful when begun and may continue despite later zoning.
    explanation: The right is usually lost if the activity is abandoned.
    authority: State zoning law
  - id: real-estate-land-use-eminent-domain
    kind: term
    prompt: Eminent domain
    answer: The government's power to take private property for public use on paying for it.
    explanation: The proceeding that exercises it is called condemnation.
    authority: U.S. Const. amend. V
  - id: real-estate-land-use-government-land
    kind: tf
    prompt: >-
      A private person generally cannot gain title to federal land by occupying it for the state's
      statutory period.
    answer: true
    explanation: >-
      Adverse possession does not ordinarily run against the government. State limitation periods
      do not bind the United States.
    authority: Common law, majority rule
  - id: real-estate-land-use-long-nonuse
    kind: tf
    prompt: >-
      An easement granted by deed ends if its holder simply does not use it for many years.
    answer: false
    explanation: >-
      Abandonment requires conduct showing an intent to give up the right. Nonuse alone is not
      enough.
    authority: Common law, majority rule
  - id: real-estate-land-use-racial-covenant
    kind: tf
    prompt: A court may not enforce a deed restriction that bars owners of a particular race.
    answer: true
    explanation: >-
      Judicial enforcement is state action that denies equal protection. Fair housing law also
      prohibits such discrimination.
    authority: Shelley v. Kraemer, 334 U.S. 1 (1948)
  - id: real-estate-land-use-zoning-overrides
    kind: tf
    prompt: >-
      If zoning allows a shop on a lot, a recorded covenant limiting the lot to homes no longer
      applies.
    answer: false
    explanation: >-
      Zoning does not cancel private restrictions. The owner must comply with both, so the stricter
      one controls in practice.
    authority: Common law, majority rule
  - id: real-estate-land-use-blocked-view
    kind: tf
    prompt: >-
      In most states, enjoying a view across a neighbor's lot for many years creates an easement
      to keep it.
    answer: false
    explanation: >-
      American courts do not recognize prescriptive easements for light, air or view. Such a right
      must come from an agreement or a statute.
    authority: Common law, majority rule
  - id: real-estate-land-use-landlocked-lot
    kind: mcq
    prompt: >-
      An owner sells the back half of her tract, leaving it with no way to reach a road except
      across the front half. The deed is silent on access. What does the buyer have?
    options:
      - An easement by prescription
      - An easement by necessity
      - A license that the seller may revoke
      - A tenancy in common in the front half
    answer: An easement by necessity
    explanation: >-
      The law implies access when dividing commonly owned land leaves a part landlocked. Prescription
      would take years of adverse use.
    authority: Common law of servitudes
  - id: real-estate-land-use-shared-path
    kind: mcq
    prompt: >-
      For longer than the statutory period, a neighbor openly and regularly drives on an owner's
      lane, without permission and under a claim of right. The owner uses it too. In most states,
      what has the neighbor gained?
    options:
      - A prescriptive easement
      - A license
      - An easement implied from prior use
      - Title to the lane
    answer: A prescriptive easement
    explanation: >-
      Open, adverse and continuous use creates an easement. The neighbor does not gain title,
      because the use was not exclusive possession.
    authority: Common law, majority rule
  - id: real-estate-land-use-garden-with-consent
    kind: mcq
    prompt: >-
      With the owner's permission, a neighbor fences and gardens a strip of land for 30 years.
      Which element of adverse possession is missing?
    options:
      - Actual possession
      - Continuity
      - Hostility
      - Open and notorious use
    answer: Hostility
    explanation: >-
      Possession by permission is not hostile, however long it lasts. The gardening was actual,
      open and continuous.
    authority: Common law, majority rule
  - id: real-estate-land-use-successive-occupants
    kind: mcq
    prompt: >-
      The statutory period is ten years. One occupant holds land adversely for six years and deeds
      it to a second, who holds it for five. Has the period been met?
    options:
      - Yes, because five years is enough with any deed
      - Yes, because their periods can be tacked
      - No, because the first had no title to convey
      - No, because each occupant needs ten years
    answer: Yes, because their periods can be tacked
    explanation: >-
      Successive occupants in privity may add their periods together. The deed supplies privity
      even though the first occupant had no title yet.
    authority: Common law, majority rule
  - id: real-estate-land-use-summer-cabin
    kind: mcq
    prompt: >-
      A claimant occupies a lakeside cabin every summer for the statutory period, as owners of
      nearby cabins do. Is the possession continuous?
    options:
      - Yes, but only the summer months count toward the period
      - No, because each winter restarts the period
      - Yes, because it matches how an owner would use such property
      - No, because it was not a primary residence
    answer: Yes, because it matches how an owner would use such property
    explanation: >-
      Continuity is judged by the normal use of that kind of land. Winter absences from a summer
      cabin do not interrupt it.
    authority: Common law, majority rule
  - id: real-estate-land-use-benefited-lot-sold
    kind: mcq
    prompt: >-
      A lot has a recorded driveway easement over the lot next door. The benefited lot is sold
      by a deed that does not mention the easement. What happens to it?
    options:
      - It stays with the seller personally
      - It passes to the buyer
      - It is suspended until the neighbor consents
      - It ends, since the deed omitted it
    answer: It passes to the buyer
    explanation: >-
      An appurtenant easement goes with the benefited land automatically. The deed need not mention
      it.
    authority: Common law of servitudes
  - id: real-estate-land-use-one-owner-both-lots
    kind: mcq
    prompt: >-
      The holder of a right of way buys the lot that it crosses and now owns both lots outright.
      What happens to the easement?
    options:
      - It becomes an easement in gross
      - It continues until a release is recorded
      - It is suspended until either lot is resold
      - It ends by merger
    answer: It ends by merger
    explanation: >-
      No one can hold an easement in his own land, so common ownership ends it. A later sale does
      not automatically revive it.
    authority: Common law of servitudes
  - id: real-estate-land-use-parking-favor
    kind: mcq
    prompt: >-
      An owner tells a neighbor, "You can park in my driveway for now." The neighbor pays and
      spends nothing. What does the neighbor have?
    options:
      - A license
      - A periodic tenancy
      - An easement in gross
      - An equitable servitude
    answer: A license
    explanation: >-
      Informal permission to use land is a license, which the owner may revoke. An express easement
      needs a writing and is not revocable at will.
    authority: Common law of servitudes
  - id: real-estate-land-use-serving-new-parcel
    kind: mcq
    prompt: >-
      The owner of a lot with a right of way buys an adjoining parcel and starts using the way
      to serve that parcel too. Under the traditional rule, is this allowed?
    options:
      - No, because the easement serves only the original lot
      - Yes, if the owner pays for the added upkeep
      - Yes, because one person owns both parcels
      - No, and the easement is automatically forfeited
    answer: No, because the easement serves only the original lot
    explanation: >-
      An appurtenant easement may not be extended to other land. The usual remedy for misuse is
      an injunction or damages, not forfeiture.
    authority: Common law of servitudes
  - id: real-estate-land-use-unread-declaration
    kind: mcq
    prompt: >-
      A recorded subdivision declaration in a buyer's chain of title bans businesses. The buyer
      never read it and opens a repair shop. Can the neighbors enforce the ban?
    options:
      - Yes, because the buyer had constructive notice
      - Yes, but only if the city joins the suit
      - No, because the buyer never signed it
      - No, because the buyer had no actual knowledge of it
    answer: Yes, because the buyer had constructive notice
    explanation: >-
      A restriction meant to run with the land binds a buyer who has notice, and recording gives
      notice. Neither a signature nor actual knowledge is needed.
    authority: Common law of servitudes
  - id: real-estate-land-use-source-of-zoning
    kind: mcq
    prompt: A city's authority to zone comes from which state power?
    options:
      - The taxing power
      - The police power
      - The power of escheat
      - The power of eminent domain
    answer: The police power
    explanation: >-
      Zoning regulates land for health, safety and welfare. Unlike eminent domain, it ordinarily
      requires no payment.
    authority: Village of Euclid v. Ambler Realty Co., 272 U.S. 365 (1926)
  - id: real-estate-land-use-day-care-approval
    kind: mcq
    prompt: >-
      An ordinance lists day care centers as allowed in a residential zone if the board finds
      that stated traffic and safety standards are met. What should an operator apply for?
    options:
      - Nonconforming use status
      - A use variance
      - A rezoning of the parcel
      - A special use permit
    answer: A special use permit
    explanation: >-
      A special or conditional use is one that the ordinance itself allows on conditions. A variance
      is for something that the ordinance forbids.
    authority: State zoning enabling acts
  - id: real-estate-land-use-dam-flooding
    kind: mcq
    prompt: >-
      A state dam permanently floods a farm, but the state files no proceeding and offers no payment.
      What action should the farmer bring?
    options:
      - Judicial foreclosure
      - Inverse condemnation
      - Partition
      - Unlawful detainer
    answer: Inverse condemnation
    explanation: >-
      An owner sues in inverse condemnation when government takes property without starting a
      case. Unlawful detainer recovers possession from a tenant.
    authority: U.S. Const. amend. V
  - id: real-estate-land-use-redevelopment
    kind: mcq
    prompt: >-
      Under the federal Constitution, may a city condemn homes and transfer the land to a private
      developer as part of an economic development plan?
    options:
      - No, unless the homes are blighted
      - Yes, because a public purpose counts as public use
      - No, because the public must own the land afterward
      - Yes, and it need not pay the owners
    answer: Yes, because a public purpose counts as public use
    explanation: >-
      The Supreme Court upheld such a plan although the homes were not blighted. Compensation
      is still due, and many states have adopted stricter limits.
    authority: Kelo v. City of New London, 545 U.S. 469 (2005)
  - id: real-estate-land-use-next-door-excavation
    kind: mcq
    prompt: >-
      A neighbor's careful excavation causes part of a client's vacant, unimproved lot to cave
      in. Which right has been violated?
    options:
      - Riparian rights
      - Quiet title
      - Subjacent support
      - Lateral support
    answer: Lateral support
    explanation: >-
      An owner is strictly liable for removing the side support of land in its natural state.
      Subjacent support concerns digging beneath the surface, as in mining.
    authority: Common law, majority rule
  - id: real-estate-land-use-river-deposits
    kind: mcq
    prompt: >-
      Over decades, a boundary river slowly deposits soil along a client's bank. Who owns the
      new land?
    options:
      - The client, by avulsion
      - The upstream owner who lost the soil
      - The client, by accretion
      - The state, by escheat
    answer: The client, by accretion
    explanation: >-
      Gradual deposits belong to the owner of the bank, and the boundary moves. Avulsion is a
      sudden change, which leaves the boundary where it was.
    authority: Common law, majority rule
