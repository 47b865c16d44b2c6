id: family-law-parentage
areaId: family-law
title: Parentage, adoption and protection
order: 4
isPremium: true
keyRules:
  - >-
    Parentage can be established by birth, presumption, voluntary acknowledgment, court judgment
    or adoption.
  - >-
    An unmarried father earns constitutional protection by taking responsibility for his child,
    not by biology alone.
  - A state needs at least clear and convincing evidence to terminate parental rights.
  - >-
    Adoption requires the existing parents' consent or a legal ground to proceed without it, and
    gives the adopters full parental status.
  - >-
    A protection order can issue without notice for a short time, but a longer one requires notice
    and a hearing.
items:
  - id: family-law-parentage-marital-presumption
    kind: term
    prompt: Marital presumption
    answer: >-
      The rule that treats the spouse of a woman who gives birth as the child's other parent.
    explanation: It can be rebutted, but often only within a limited time.
    authority: Uniform Parentage Act § 204
  - id: family-law-parentage-putative-father
    kind: term
    prompt: Putative father
    answer: >-
      A man who may be a child's biological parent but whose status is not legally established.
    explanation: Many states keep a registry through which he can secure notice of an adoption.
    authority: State parentage statutes
  - id: family-law-parentage-de-facto-parent
    kind: term
    prompt: De facto parent
    answer: >-
      An adult who gains legal standing by raising a child as his or her own without adopting.
    explanation: >-
      States that recognize the status usually require that a legal parent fostered the bond.
    authority: State parentage law
  - id: family-law-parentage-gestational-surrogate
    kind: term
    prompt: Gestational surrogate
    answer: >-
      A woman who agrees to carry, for intended parents, a child conceived without her own egg.
    explanation: State laws on enforcing these agreements vary widely.
    authority: State parentage statutes
  - id: family-law-parentage-open-adoption
    kind: term
    prompt: Open adoption
    answer: >-
      A permanent placement in which the birth family and the new family share information or
      contact.
    explanation: States differ on whether the contact agreement can be enforced.
    authority: State adoption statutes
  - id: family-law-parentage-independent-adoption
    kind: term
    prompt: Independent adoption
    answer: A permanent placement arranged by the birth parents without an agency.
    explanation: It is also called private placement and still needs a court decree.
    authority: State adoption statutes
  - id: family-law-parentage-home-study
    kind: term
    prompt: Home study
    answer: >-
      An investigation of whether applicants and their household are suitable to raise a child.
    explanation: It usually includes interviews, visits and background checks.
    authority: State adoption statutes
  - id: family-law-parentage-emancipation
    kind: term
    prompt: Emancipation
    answer: A minor's legal release from parental control.
    explanation: It generally also ends the parents' duty of support.
    authority: State emancipation law
  - id: family-law-parentage-parens-patriae
    kind: term
    prompt: Parens patriae
    answer: The state's power to act as protector of those who cannot care for themselves.
    explanation: It underlies abuse and neglect proceedings.
    authority: Common law
  - id: family-law-parentage-foster-care
    kind: term
    prompt: Foster care
    answer: A temporary, state-supervised placement for a child who cannot safely stay at home.
    explanation: The parents keep their legal status unless a court terminates it.
    authority: State child welfare statutes
  - id: family-law-parentage-adult-adoption
    kind: tf
    prompt: Most states allow one adult to adopt another.
    answer: true
    explanation: >-
      The adult's own consent is required. It is often used to formalize a stepparent relationship
      or secure inheritance.
    authority: State adoption statutes
  - id: family-law-parentage-signing-away
    kind: tf
    prompt: >-
      A parent can end the duty of child support by signing a private paper that gives up parental
      rights.
    answer: false
    explanation: >-
      Only a court can terminate the relationship, and it seldom does so just to end support.
      A private waiver does not bind the child.
    authority: Majority rule
  - id: family-law-parentage-order-travels
    kind: tf
    prompt: A valid domestic violence protection order must be enforced in other states.
    answer: true
    explanation: >-
      Federal law gives such orders full faith and credit. The protected person need not register
      the order first.
    authority: 18 U.S.C. § 2265
  - id: family-law-parentage-charges-first
    kind: tf
    prompt: A victim must press criminal charges before obtaining a civil protection order.
    answer: false
    explanation: The civil case is independent of any prosecution. No arrest or charge is needed.
    authority: State protection order statutes
  - id: family-law-parentage-mandated-report
    kind: tf
    prompt: >-
      A teacher who is a mandated reporter must report reasonably suspected child abuse even without
      proof.
    answer: true
    explanation: >-
      Reasonable suspicion triggers the duty, and the agency does the investigating. Good-faith
      reporters have immunity.
    authority: State child abuse reporting statutes
  - id: family-law-parentage-termination-proof
    kind: mcq
    prompt: >-
      What is the lowest standard of proof that due process allows when a state seeks to terminate
      parental rights?
    options:
      - Probable cause
      - Proof beyond a reasonable doubt
      - Preponderance of the evidence
      - Clear and convincing evidence
    answer: Clear and convincing evidence
    explanation: >-
      The parent's interest is too important for a mere preponderance. States may choose a higher
      standard but need not.
    authority: Santosky v. Kramer, 455 U.S. 745 (1982)
  - id: family-law-parentage-appointed-lawyer
    kind: mcq
    prompt: >-
      Under the federal Constitution, when is an indigent parent entitled to appointed counsel
      in a termination case?
    options:
      - When due process requires it on the facts of the case
      - Only after criminal charges are filed
      - In every case, under the Sixth Amendment
      - Only on appeal
    answer: When due process requires it on the facts of the case
    explanation: >-
      The Supreme Court adopted a case-by-case test. The Sixth Amendment covers criminal prosecutions,
      although most states provide counsel by their own law.
    authority: Lassiter v. Department of Social Services, 452 U.S. 18 (1981)
  - id: family-law-parentage-hospital-form
    kind: mcq
    prompt: >-
      An unmarried man signs a voluntary acknowledgment of paternity. No case is pending. Under
      the federal standard, how long does he have to rescind it without giving a reason?
    options:
      - One year
      - 60 days
      - 30 days
      - Two years
    answer: 60 days
    explanation: >-
      A signer may rescind within 60 days. After that, a challenge requires fraud, duress or a
      material mistake of fact.
    authority: 42 U.S.C. § 666(a)(5)(D)
  - id: family-law-parentage-father-who-raised
    kind: mcq
    prompt: >-
      An unmarried father has lived with and raised his children for years. When their mother
      dies, the state removes them without a hearing. Is that constitutional?
    options:
      - No, because he is entitled to a hearing on his fitness
      - Yes, because he never married their mother
      - No, unless a relative is willing to take them
      - Yes, because he may apply to adopt them
    answer: No, because he is entitled to a hearing on his fitness
    explanation: >-
      A state may not presume that an unmarried father who has raised his children is unfit. The
      lack of a marriage does not remove his rights.
    authority: Stanley v. Illinois, 405 U.S. 645 (1972)
  - id: family-law-parentage-uninvolved-father
    kind: mcq
    prompt: >-
      A biological father has never supported or lived with his two-year-old and did not join
      the state's registry. He objects that he got no notice of her adoption. What is the likely
      constitutional ruling?
    options:
      - He may veto the adoption after a DNA test
      - Notice was not required
      - The adoption is void unless he was found unfit
      - Biology alone entitled him to notice
    answer: Notice was not required
    explanation: >-
      Biology gives a father an opportunity to form a relationship, which he must take. One who
      does not can be left to the registry's protection.
    authority: Lehr v. Robertson, 463 U.S. 248 (1983)
  - id: family-law-parentage-stepfather-petition
    kind: mcq
    prompt: >-
      A stepfather wants to adopt his wife's son. The boy's legal father pays support and visits
      regularly. What is ordinarily needed?
    options:
      - Proof that the stepfather earns more
      - The father's consent
      - Proof that the boy prefers the stepfather
      - Only the mother's consent
    answer: The father's consent
    explanation: >-
      An involved, fit parent's rights cannot be ended without consent. The mother's agreement
      does not dispose of the father's rights.
    authority: State adoption statutes
  - id: family-law-parentage-adopters-divorce
    kind: mcq
    prompt: A couple adopts a child and divorces five years later. Who owes the child support?
    options:
      - The birth parents
      - Only the parent who first sought the adoption
      - The agency that made the placement
      - Both adoptive parents
    answer: Both adoptive parents
    explanation: >-
      Adoptive parents have the same duties as any parents. The decree ended the birth parents'
      future obligations.
    authority: State adoption statutes
  - id: family-law-parentage-permitted-payment
    kind: mcq
    prompt: >-
      In most states, which payment by prospective adoptive parents to or for a birth mother is
      lawful?
    options:
      - Her pregnancy-related medical bills
      - A fee that rises if the baby is healthy
      - A bonus for signing the consent
      - A new car in return for choosing them
    answer: Her pregnancy-related medical bills
    explanation: >-
      States allow reasonable expenses connected with the birth. Paying for the consent or the
      child is prohibited.
    authority: State adoption statutes
  - id: family-law-parentage-regretted-consent
    kind: mcq
    prompt: >-
      A birth mother signs a consent to adoption, and the revocation period passes. In most states,
      which ground could still set it aside?
    options:
      - It was obtained by fraud or duress
      - She has changed her mind
      - Her own parents now object to the placement
      - Her finances have greatly improved
    answer: It was obtained by fraud or duress
    explanation: >-
      After the period ends, a consent stands unless it was not truly voluntary. Regret and improved
      circumstances are not enough.
    authority: State adoption statutes
  - id: family-law-parentage-tribal-member
    kind: mcq
    prompt: >-
      A state agency seeks foster placement of a child who is a member of a federally recognized
      tribe. What does federal law require?
    options:
      - Consent of the Bureau of Indian Affairs
      - Notice to the tribe, which may intervene
      - Removal of the case to federal court
      - Placement with the nearest licensed home
    answer: Notice to the tribe, which may intervene
    explanation: >-
      The Indian Child Welfare Act gives the tribe notice and a right to take part. A transfer,
      when one occurs, is to tribal court and not federal court.
    authority: 25 U.S.C. §§ 1911(c), 1912(a)
  - id: family-law-parentage-crossing-state-lines
    kind: mcq
    prompt: >-
      An agency places a newborn with unrelated adoptive parents who live in another state. What
      must be complied with before they take the baby home?
    options:
      - The Parental Kidnapping Prevention Act
      - The Interstate Compact on the Placement of Children
      - The Uniform Interstate Family Support Act
      - The Hague Adoption Convention
    answer: The Interstate Compact on the Placement of Children
    explanation: >-
      The compact requires the receiving state's approval before the child moves. The Hague convention
      governs adoptions between countries.
    authority: Interstate Compact on the Placement of Children
  - id: family-law-parentage-after-removal
    kind: mcq
    prompt: >-
      A child is removed from home for neglect, with no aggravated circumstances. What must the
      agency ordinarily do next?
    options:
      - Place the child for adoption
      - Wait for a criminal conviction of either parent
      - File at once to terminate parental rights
      - Make reasonable efforts to reunify the family
    answer: Make reasonable efforts to reunify the family
    explanation: >-
      Federal funding law requires reasonable efforts to make a safe return possible. Termination
      is generally sought only after those efforts fail or are excused.
    authority: 42 U.S.C. § 671(a)(15)
  - id: family-law-parentage-clinic-donor
    kind: mcq
    prompt: >-
      A married couple conceives through a clinic with an anonymous donor's sperm, and the husband
      consents in writing. Under the Uniform Parentage Act, who is the legal father?
    options:
      - The donor
      - The donor, until his rights are terminated
      - The husband, but only after he adopts
      - The husband
    answer: The husband
    explanation: >-
      A person who consents to assisted reproduction intending to be a parent is one. A donor
      is not a parent, so no adoption is needed.
    authority: Uniform Parentage Act §§ 702, 703
  - id: family-law-parentage-threatened-tonight
    kind: mcq
    prompt: >-
      A client's husband assaulted her last night and threatens to do so again. What can a court
      issue today, before he is notified?
    options:
      - A default divorce decree
      - A permanent award of the home
      - A temporary ex parte protection order
      - A final protection order
    answer: A temporary ex parte protection order
    explanation: >-
      Immediate danger justifies a short-term order without notice. A final order must wait until
      he has notice and a chance to be heard.
    authority: State protection order statutes
  - id: family-law-parentage-invited-contact
    kind: mcq
    prompt: >-
      A protected person invites the respondent to dinner while a no-contact order is in force.
      In most states, what is the order's status?
    options:
      - It now restrains both of them from any contact
      - It is canceled by the invitation
      - It is suspended for that evening
      - It binds him until a court changes it
    answer: It binds him until a court changes it
    explanation: >-
      The order is the court's, and the parties cannot waive it. He can be arrested even though
      he was invited.
    authority: State protection order statutes
  - id: family-law-parentage-firearm-possession
    kind: mcq
    prompt: >-
      After notice and a hearing, a court restrains a man from threatening his wife and finds
      him a credible threat to her safety. What does federal law bar him from doing while the
      order lasts?
    options:
      - Possessing a firearm
      - Holding a driver's license
      - Leaving the state
      - Filing for divorce or custody
    answer: Possessing a firearm
    explanation: >-
      Federal law disarms a person under a qualifying order, and the Supreme Court has upheld
      the ban. It does not restrict ordinary travel.
    authority: 18 U.S.C. § 922(g)(8); United States v. Rahimi, 602 U.S. 680 (2024)
