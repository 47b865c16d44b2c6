id: torts-strict-liability
areaId: torts
title: Strict liability, products and nuisance
order: 4
isPremium: true
keyRules:
  - >-
    Keepers of wild animals and those who carry on abnormally dangerous activities are liable
    even when they use the utmost care.
  - >-
    A commercial seller is strictly liable for physical harm caused by a product that was defective
    when it left the seller's hands.
  - A product can be defective in its manufacture, its design or its warnings.
  - An injured user or bystander needs no contract with the manufacturer to sue in tort.
  - >-
    Nuisance protects the use and enjoyment of land, and rights common to the public, from unreasonable
    interference.
items:
  - id: torts-strict-liability-strict-liability
    kind: term
    prompt: Strict liability
    answer: >-
      Legal responsibility for harm that is imposed without proof of intent or carelessness.
    explanation: The plaintiff must still prove causation and damages.
    authority: Restatement (Second) of Torts §§ 402A, 519
  - id: torts-strict-liability-abnormally-dangerous
    kind: term
    prompt: Abnormally dangerous activity
    answer: >-
      An uncommon undertaking that creates a high risk of serious harm even when reasonable care
      is used.
    explanation: Older cases call such an undertaking ultrahazardous.
    authority: Restatement (Second) of Torts § 520
  - id: torts-strict-liability-manufacturing-defect
    kind: term
    prompt: Manufacturing defect
    answer: A flaw that makes one unit of a product depart from the way it was meant to be made.
    explanation: It is usually proved by comparing the unit with the maker's own specifications.
    authority: 'Restatement (Third) of Torts: Products Liability § 2(a)'
  - id: torts-strict-liability-design-defect
    kind: term
    prompt: Design defect
    answer: >-
      A flaw in a product's plan that makes every unit built to that plan unreasonably dangerous.
    explanation: A finding of this kind can put an entire product line at risk.
    authority: 'Restatement (Third) of Torts: Products Liability § 2(b)'
  - id: torts-strict-liability-failure-to-warn
    kind: term
    prompt: Failure to warn
    answer: >-
      The claim that a product lacked adequate instructions or notice of its foreseeable, nonobvious
      risks.
    explanation: It is sometimes called a marketing defect.
    authority: 'Restatement (Third) of Torts: Products Liability § 2(c)'
  - id: torts-strict-liability-consumer-expectation
    kind: term
    prompt: Consumer expectation test
    answer: >-
      A standard asking whether a product is more dangerous than an ordinary buyer would contemplate.
    explanation: Its main rival is the risk-utility test, which balances dangers against benefits.
    authority: Restatement (Second) of Torts § 402A cmt. i
  - id: torts-strict-liability-learned-intermediary
    kind: term
    prompt: Learned intermediary doctrine
    answer: >-
      The rule that a prescription drug maker meets its duty by adequately informing the prescribing
      physician.
    explanation: The physician is then expected to advise the patient.
    authority: Common law, majority rule
  - id: torts-strict-liability-market-share
    kind: term
    prompt: Market share liability
    answer: >-
      A theory dividing damages among makers of an identical product by their sales when the actual
      maker is unknown.
    explanation: A minority of states adopted it, chiefly in cases about the drug DES.
    authority: Sindell v. Abbott Laboratories, 26 Cal. 3d 588 (1980)
  - id: torts-strict-liability-private-nuisance
    kind: term
    prompt: Private nuisance
    answer: >-
      A substantial and unreasonable interference with a person's use and enjoyment of land.
    explanation: Unlike trespass, it needs no physical entry, so noise and odors qualify.
    authority: Restatement (Second) of Torts §§ 821D, 822
  - id: torts-strict-liability-public-nuisance
    kind: term
    prompt: Public nuisance
    answer: An unreasonable interference with a right common to the general community.
    explanation: Blocking a highway and polluting a town's water supply are examples.
    authority: Restatement (Second) of Torts § 821B
  - id: torts-strict-liability-bystander
    kind: tf
    prompt: >-
      In most states, a pedestrian hurt by a defective car can sue the manufacturer in strict
      liability.
    answer: true
    explanation: >-
      Protection extends to foreseeable bystanders as well as buyers and users. The pedestrian
      needs no purchase or contract.
    authority: Common law, majority rule
  - id: torts-strict-liability-warning-cures
    kind: tf
    prompt: >-
      An adequate warning relieves a manufacturer of liability for a unit that was assembled incorrectly.
    answer: false
    explanation: >-
      Each kind of defect is a separate basis for liability. A good warning answers a warning
      claim, but not a claim that the unit was badly made.
    authority: 'Restatement (Third) of Torts: Products Liability § 2'
  - id: torts-strict-liability-several-theories
    kind: tf
    prompt: >-
      A plaintiff injured by a product may plead negligence, breach of warranty and strict liability
      in the same suit in most states.
    answer: true
    explanation: >-
      The three theories have different elements and defenses and may be pleaded together. The
      plaintiff can collect only once for the same harm.
    authority: Common law, majority rule
  - id: torts-strict-liability-zoning-compliance
    kind: tf
    prompt: A business that complies with the zoning ordinance cannot be a private nuisance.
    answer: false
    explanation: >-
      Compliance is relevant to reasonableness but is not conclusive. A lawful business can still
      be run in a way that unreasonably harms its neighbors.
    authority: Common law, majority rule
  - id: torts-strict-liability-livestock
    kind: tf
    prompt: >-
      At common law, an owner is strictly liable when cattle stray onto a neighbor's land and
      trample crops.
    answer: true
    explanation: >-
      Possessors of livestock answer for foreseeable damage from their trespasses without proof
      of fault. Some states change the rule through fencing statutes.
    authority: Restatement (Second) of Torts § 504
  - id: torts-strict-liability-sealed-carton
    kind: mcq
    prompt: >-
      A retailer sells a space heater in a sealed carton. A hidden factory flaw starts a fire
      that burns the buyer. Under Restatement (Second) section 402A, is the retailer liable?
    options:
      - No, because it could not have found the flaw
      - No, because it did not make the heater
      - Yes, but only if it failed to inspect the heater
      - Yes, because it is a commercial seller of a defective product
    answer: Yes, because it is a commercial seller of a defective product
    explanation: >-
      Strict liability reaches each commercial seller in the chain of distribution, however careful.
      That the retailer could not have found the flaw would answer only a negligence claim.
    authority: Restatement (Second) of Torts § 402A
  - id: torts-strict-liability-known-biter
    kind: mcq
    prompt: With no dog-bite statute in force, when is a dog's owner strictly liable for a bite?
    options:
      - When the dog has no current license
      - When the bite occurs away from the owner's home
      - When the dog is heavier than average
      - When the owner had reason to know of its dangerous tendency
    answer: When the owner had reason to know of its dangerous tendency
    explanation: >-
      At common law, strict liability for a domestic animal depends on notice of its abnormally
      dangerous propensity. The place of the bite does not supply that notice.
    authority: Restatement (Second) of Torts § 509
  - id: torts-strict-liability-safer-guard
    kind: mcq
    prompt: >-
      A worker claims that a saw was defectively designed. Under the Restatement (Third), what
      must the worker ordinarily prove?
    options:
      - That the saw differed from others of its model
      - That the saw violated a federal regulation
      - That the maker knew of earlier injuries
      - That a reasonable alternative design would have reduced the risk
    answer: That a reasonable alternative design would have reduced the risk
    explanation: >-
      The Third Restatement asks whether a reasonable alternative design was available and whether
      omitting it made the product not reasonably safe. A difference from other units would show
      a manufacturing defect.
    authority: 'Restatement (Third) of Torts: Products Liability § 2(b)'
  - id: torts-strict-liability-oil-spill-standing
    kind: mcq
    prompt: >-
      A spill closes a public bay. Who is best placed to sue for damages for public nuisance?
    options:
      - A resident who misses the view
      - A taxpayer upset by the cleanup cost
      - A driver delayed like all others
      - A commercial fisher who lost a season's catch there
    answer: A commercial fisher who lost a season's catch there
    explanation: >-
      A private plaintiff needs harm different in kind from that of the general public. Lost livelihood
      qualifies, while inconvenience shared with everyone does not.
    authority: Common law, majority rule
  - id: torts-strict-liability-strict-activity
    kind: mcq
    prompt: Which activity is most likely to result in strict liability for harm to neighbors?
    options:
      - Operating a lawn mower
      - Blasting rock
      - Driving a delivery van
      - Piping water into a house
    answer: Blasting rock
    explanation: >-
      Blasting is uncommon and remains highly dangerous despite all care. Driving causes more
      injuries overall, but it is a common activity whose risks care can control.
    authority: Restatement (Second) of Torts § 520
  - id: torts-strict-liability-covered-sellers
    kind: mcq
    prompt: Which seller of a defective blender is not subject to strict products liability?
    options:
      - The appliance store that stocked it
      - The wholesaler that distributed it
      - A teacher at a yard sale
      - The company that assembled it
    answer: A teacher at a yard sale
    explanation: >-
      Strict liability applies only to those in the business of selling such products. A wholesaler
      is covered even though it never deals with consumers.
    authority: Restatement (Second) of Torts § 402A
  - id: torts-strict-liability-tame-tiger
    kind: mcq
    prompt: >-
      A tiger raised from birth has always been gentle. It escapes from a well-built cage through
      no fault of its keeper and mauls a passerby. Is the keeper liable?
    options:
      - Yes, but only if the cage violated a statute
      - No, as the keeper used reasonable care
      - Yes, as it is a wild animal
      - No, as it had shown no viciousness
    answer: Yes, as it is a wild animal
    explanation: >-
      The keeper of a wild animal is strictly liable for harm from its dangerous nature. A gentle
      history matters for domestic animals, not for tigers.
    authority: Restatement (Second) of Torts § 507
  - id: torts-strict-liability-engine-only
    kind: mcq
    prompt: >-
      A defective engine fails and ruins only itself, costing a shipping company repairs and profits.
      No person or other property is harmed. Where does the company's remedy lie in most courts?
    options:
      - Negligent manufacture
      - Contract or warranty
      - Trespass to chattels by the maker
      - Strict products liability
    answer: Contract or warranty
    explanation: >-
      Under the economic loss rule, a product that harms only itself presents a contract problem.
      Strict liability covers injury to people and to other property.
    authority: East River Steamship Corp. v. Transamerica Delaval Inc., 476 U.S. 858 (1986)
  - id: torts-strict-liability-removed-guard
    kind: mcq
    prompt: >-
      A press leaves the factory with an effective, permanent guard. A buyer unforeseeably cuts
      the guard off, and a worker is hurt as a result. What is the maker's best defense?
    options:
      - Substantial alteration after sale
      - Careful quality control
      - Expiration of the warranty
      - Lack of a contract with the injured worker
    answer: Substantial alteration after sale
    explanation: >-
      The defect must exist when the product leaves the seller, and here a later change created
      the danger. Lack of a contract is no defense in tort.
    authority: Restatement (Second) of Torts § 402A(1)(b)
  - id: torts-strict-liability-standing-on-chair
    kind: mcq
    prompt: >-
      A buyer stands on a kitchen chair to reach a shelf, and a badly glued leg gives way. The
      maker argues that chairs are for sitting. Why is the misuse defense likely to fail?
    options:
      - The buyer had read the label
      - The use was reasonably foreseeable
      - Misuse is not recognized in product cases
      - The chair was bought new
    answer: The use was reasonably foreseeable
    explanation: >-
      A product must be reasonably safe for foreseeable uses, even those the maker did not intend.
      Misuse can defeat a claim, but chiefly when it is unforeseeable.
    authority: Common law, majority rule
  - id: torts-strict-liability-dropped-crate
    kind: mcq
    prompt: >-
      A worker carefully carrying a crate of dynamite drops it on a visitor's foot. It does not
      explode. Why does strict liability not apply?
    options:
      - The injury was not permanent
      - The worker was using reasonable care when the crate was dropped
      - The harm is not the kind that makes dynamite dangerous
      - The visitor had no contract with the company
    answer: The harm is not the kind that makes dynamite dangerous
    explanation: >-
      Strict liability is limited to the risk that makes the activity abnormally dangerous, here
      explosion. The worker's care would be no defense if the crate had exploded.
    authority: Restatement (Second) of Torts § 519
  - id: torts-strict-liability-sharp-knife
    kind: mcq
    prompt: >-
      A cook cuts a finger on a well-made kitchen knife and sues because no label said that the
      blade was sharp. What is the likely result?
    options:
      - The claim succeeds because the knife caused harm
      - The claim fails because the danger is obvious
      - The claim succeeds for lack of a label
      - The claim fails because the cook was not the purchaser
    answer: The claim fails because the danger is obvious
    explanation: >-
      A seller need not warn of risks that are obvious and generally known. Causing harm is not
      enough, because the product must also be defective.
    authority: 'Restatement (Third) of Torts: Products Liability § 2 cmt. j'
  - id: torts-strict-liability-light-sleeper
    kind: mcq
    prompt: >-
      A neighbor with extraordinarily sensitive hearing sues over a faint air conditioner hum
      that no one else notices. By what standard is the interference judged?
    options:
      - Whether the owner meant to annoy
      - Whether any sound crosses the boundary
      - Its effect on this neighbor, given the neighbor's condition
      - Its effect on a normal person in the community
    answer: Its effect on a normal person in the community
    explanation: >-
      A nuisance must cause significant harm of a kind that a normal person would suffer. A plaintiff's
      unusual sensitivity does not make an ordinary use actionable.
    authority: Restatement (Second) of Torts § 821F
  - id: torts-strict-liability-moved-near-plant
    kind: mcq
    prompt: >-
      A buyer moves next to a long-established rendering plant and sues over the odor. In most
      states, what is the effect of the plant's having been there first?
    options:
      - It makes the plant strictly liable
      - It bars the claim as a matter of settled law
      - It is a factor but not a complete bar
      - It may not be considered at all
    answer: It is a factor but not a complete bar
    explanation: >-
      Coming to the nuisance is weighed with the other circumstances. Arriving first does not
      give a business a permanent right to burden nearby land.
    authority: Restatement (Second) of Torts § 840D
  - id: torts-strict-liability-wooden-wheel
    kind: mcq
    prompt: What did MacPherson v. Buick Motor Co. establish?
    options:
      - A maker is strictly liable for every injury that its product causes
      - A maker can be liable in negligence to a remote buyer
      - A warranty disclaimer bars tort claims
      - A dealer alone answers for a defective car
    answer: A maker can be liable in negligence to a remote buyer
    explanation: >-
      The court removed the requirement of privity for negligently made products that endanger
      people. Strict products liability came decades later and still requires a defect.
    authority: MacPherson v. Buick Motor Co., 217 N.Y. 382 (1916)
  - id: torts-strict-liability-covered-transactions
    kind: mcq
    prompt: Which transaction falls outside strict products liability?
    options:
      - A bakery's sale of a packaged pie to a walk-in customer
      - A store's sale of a ladder
      - An accountant's preparation of a tax return
      - A dealer's sale of a new truck
    answer: An accountant's preparation of a tax return
    explanation: >-
      The doctrine applies to products, not to services, so the accountant is judged by a negligence
      standard. Food sold commercially is a product.
    authority: 'Restatement (Third) of Torts: Products Liability § 19'
