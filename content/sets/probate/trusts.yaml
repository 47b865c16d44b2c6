id: probate-trusts
areaId: probate
title: Trusts
order: 4
isPremium: true
keyRules:
  - >-
    A private trust needs a settlor with capacity and intent, identifiable property, a trustee
    with duties and a definite beneficiary.
  - The trustee holds legal title, and the beneficiaries hold equitable title.
  - >-
    A revocable trust avoids probate for the assets placed in it but does not shield them from
    the settlor's creditors.
  - >-
    A trustee must be loyal, prudent and impartial, keep trust property separate and keep beneficiaries
    informed.
  - >-
    A charitable trust needs no definite beneficiary and may be redirected if its purpose fails.
items:
  - id: probate-trusts-settlor
    kind: term
    prompt: Settlor
    answer: The person who creates a trust and supplies its property.
    explanation: Grantor and trustor mean the same thing.
    authority: Uniform Trust Code § 103
  - id: probate-trusts-corpus
    kind: term
    prompt: Corpus
    answer: The property held in a trust, as distinct from the income that it earns.
    explanation: It is also called the principal or the res.
    authority: Common law of trusts
  - id: probate-trusts-inter-vivos-trust
    kind: term
    prompt: Inter vivos trust
    answer: Any fiduciary arrangement for holding property that its creator sets up while alive.
    explanation: It is also called a living trust and may be revocable or irrevocable.
    authority: Uniform Trust Code § 401
  - id: probate-trusts-testamentary-trust
    kind: term
    prompt: Testamentary trust
    answer: A fiduciary arrangement for holding property that is created by a will.
    explanation: It takes effect at death, and its assets pass through probate first.
    authority: Uniform Trust Code § 401
  - id: probate-trusts-spendthrift-clause
    kind: term
    prompt: Spendthrift clause
    answer: >-
      A term that bars a beneficiary from assigning an interest and creditors from attaching it.
    explanation: It must restrain both voluntary and involuntary transfers.
    authority: Uniform Trust Code § 502
  - id: probate-trusts-cy-pres
    kind: term
    prompt: Cy pres
    answer: >-
      The doctrine that redirects a charitable gift to a similar purpose when the original one
      fails.
    explanation: The name comes from a French phrase meaning "as near."
    authority: Uniform Trust Code § 413
  - id: probate-trusts-constructive-trust
    kind: term
    prompt: Constructive trust
    answer: >-
      A remedy that makes a wrongful holder of property hand it over to prevent unjust enrichment.
    explanation: A court imposes it whatever the parties intended.
    authority: Common law of restitution
  - id: probate-trusts-resulting-trust
    kind: term
    prompt: Resulting trust
    answer: An implied return of property to its provider when an intended arrangement fails.
    explanation: It rests on presumed intent, not on wrongdoing.
    authority: Common law of trusts
  - id: probate-trusts-pour-over-will
    kind: term
    prompt: Pour-over will
    answer: An instrument that leaves probate assets at death to a separately created trust.
    explanation: It catches property that was never retitled during life.
    authority: Uniform Probate Code § 2-511
  - id: probate-trusts-power-of-appointment
    kind: term
    prompt: Power of appointment
    answer: Authority given to a person to choose who will receive another's property.
    explanation: >-
      It is general if the holder may choose herself, her estate or the creditors of either.
    authority: Common law of property
  - id: probate-trusts-trustee-dies
    kind: tf
    prompt: A trust fails if its only trustee dies and the instrument names no successor.
    answer: false
    explanation: >-
      A trust does not fail for want of a trustee. The vacancy is filled by the beneficiaries'
      agreement or by the court.
    authority: Uniform Trust Code § 704
  - id: probate-trusts-oral-trust
    kind: tf
    prompt: Under the Uniform Trust Code, an oral trust of personal property can be valid.
    answer: true
    explanation: >-
      Its creation and terms must be shown by clear and convincing evidence. Other statutes usually
      require a writing for land.
    authority: Uniform Trust Code § 407
  - id: probate-trusts-own-trustee
    kind: tf
    prompt: A settlor may serve as the trustee of her own living trust.
    answer: true
    explanation: >-
      An owner can create a trust by declaring that she holds property as trustee. Most revocable
      trusts begin this way.
    authority: Uniform Trust Code § 401
  - id: probate-trusts-pet-care
    kind: tf
    prompt: >-
      Under the Uniform Trust Code, a trust for the care of a pet fails because it has no human
      beneficiary.
    answer: false
    explanation: >-
      The Code allows a trust for an animal alive during the settlor's lifetime. A person named
      in the trust or by the court enforces it.
    authority: Uniform Trust Code § 408
  - id: probate-trusts-delegating-investments
    kind: tf
    prompt: >-
      A trustee may delegate investment decisions to an adviser who is carefully chosen and monitored.
    answer: true
    explanation: >-
      Modern law permits prudent delegation. The older rule forbade delegating discretionary functions.
    authority: Uniform Trust Code § 807
  - id: probate-trusts-silent-on-revocation
    kind: mcq
    prompt: >-
      A trust created today in a state that follows the Uniform Trust Code does not say whether
      it can be revoked. What may the settlor do?
    options:
      - Amend it but not revoke it
      - Revoke it only with court approval
      - Revoke it only if all beneficiaries agree
      - Either revoke it or amend its terms
    answer: Either revoke it or amend its terms
    explanation: >-
      The Code presumes that a trust is revocable unless it says otherwise. The common law presumed
      the opposite.
    authority: Uniform Trust Code § 602(a)
  - id: probate-trusts-hopeful-words
    kind: mcq
    prompt: >-
      A will leaves $50,000 "to my brother, and I hope that he will use some of it to help our
      cousin." What does the brother most likely receive?
    options:
      - Half outright and half as trustee
      - The money as trustee for the cousin
      - The money outright
      - A life interest in the money
    answer: The money outright
    explanation: >-
      Precatory words such as "hope" express a wish and impose no duty. A trust requires an intent
      to create enforceable obligations.
    authority: Common law of trusts
  - id: probate-trusts-one-person-all-roles
    kind: mcq
    prompt: >-
      A woman becomes the sole trustee and the sole beneficiary of a trust, with no one holding
      a future interest. What happens?
    options:
      - The trust becomes irrevocable
      - The court must appoint a cotrustee
      - The trust ends because the titles merge
      - The property returns to the settlor's estate
    answer: The trust ends because the titles merge
    explanation: >-
      A trust needs someone to whom the trustee owes duties. When one person holds all legal and
      equitable title, she owns the property outright.
    authority: Uniform Trust Code § 402(a)(5)
  - id: probate-trusts-vague-class
    kind: mcq
    prompt: >-
      A settlor directs a trustee to divide a fund equally among "all my good friends." What is
      the main obstacle to a valid private trust?
    options:
      - The friends have not accepted in writing
      - The trustee gave no consideration
      - The purpose is against public policy
      - The beneficiaries cannot be ascertained
    answer: The beneficiaries cannot be ascertained
    explanation: >-
      A private trust needs beneficiaries definite enough to enforce it. Consideration is not
      required to create a trust.
    authority: Uniform Trust Code § 402
  - id: probate-trusts-account-left-out
    kind: mcq
    prompt: >-
      A client signs a living trust but leaves a large brokerage account in her own name, unlisted
      in the trust and with no beneficiary. What happens to the account at her death?
    options:
      - It becomes part of her probate estate
      - It vests in the trustee automatically
      - It passes directly to the trust's beneficiaries
      - It escheats to the state
    answer: It becomes part of her probate estate
    explanation: >-
      A trust controls only the property transferred to it. Signing the document does not by itself
      move other assets.
    authority: Common law of trusts
  - id: probate-trusts-settlor-creditor
    kind: mcq
    prompt: >-
      A man puts his savings in a revocable trust with a spendthrift clause and is later sued.
      Can the judgment creditor reach the savings?
    options:
      - No, because the trustee holds legal title
      - Yes, but only after he dies
      - Yes, because revocable trust assets are open to the settlor's creditors
      - No, because the trust has a spendthrift clause
    answer: Yes, because revocable trust assets are open to the settlor's creditors
    explanation: >-
      Property that the settlor can take back remains subject to his debts. A spendthrift clause
      does not change that.
    authority: Uniform Trust Code § 505(a)(1)
  - id: probate-trusts-favored-claimant
    kind: mcq
    prompt: >-
      Under the Uniform Trust Code, which claimant can attach a beneficiary's future distributions
      despite a spendthrift clause?
    options:
      - A child with a support order
      - A bank owed on a credit card
      - A landlord owed back rent
      - A driver with a negligence judgment
    answer: A child with a support order
    explanation: >-
      The Code makes an exception for support judgments. It makes none for tort victims or ordinary
      creditors.
    authority: Uniform Trust Code § 503
  - id: probate-trusts-loan-to-own-business
    kind: mcq
    prompt: >-
      Without authority, a trustee lends trust money to his own company at a market rate. Which
      duty has he most clearly breached?
    options:
      - The duty to collect trust property
      - Loyalty
      - Impartiality
      - The duty to inform
    answer: Loyalty
    explanation: >-
      A trustee may not deal with the trust for his own account, even on fair terms. Impartiality
      concerns balancing the interests of different beneficiaries.
    authority: Uniform Trust Code § 802
  - id: probate-trusts-single-stock
    kind: mcq
    prompt: >-
      With no special reason, a trustee invests an entire trust in one well-regarded stock. Which
      requirement of the prudent investor rule is violated?
    options:
      - Avoiding corporate stock
      - Getting the beneficiaries' approval
      - Choosing from a statutory legal list
      - Diversifying the investments
    answer: Diversifying the investments
    explanation: >-
      A trustee must diversify unless special circumstances justify not doing so. The modern rule
      has no legal list and bans no type of investment.
    authority: Uniform Prudent Investor Act § 3
  - id: probate-trusts-income-versus-remainder
    kind: mcq
    prompt: >-
      A trust pays income to a widow, with the remainder to her stepchildren. The trustee, who
      favors the widow, picks high-yield assets that steadily lose value. Which duty is most directly
      at issue?
    options:
      - Recordkeeping
      - Impartiality
      - Confidentiality
      - Segregation of assets
    answer: Impartiality
    explanation: >-
      A trustee must give due regard to both income and remainder beneficiaries. Segregation concerns
      keeping trust property apart from the trustee's own.
    authority: Uniform Trust Code § 803
  - id: probate-trusts-enforcing-charity
    kind: mcq
    prompt: >-
      The trustee of a trust to relieve poverty in a city is misusing its funds. Who traditionally
      has standing to enforce the trust?
    options:
      - The state attorney general
      - Any resident of the city
      - The county tax assessor
      - Any donor to a similar charity
    answer: The state attorney general
    explanation: >-
      The attorney general represents the public's interest in charitable trusts. A member of
      the public needs a special interest to sue.
    authority: Common law of trusts
  - id: probate-trusts-preserving-benefits
    kind: mcq
    prompt: >-
      Parents want to leave money for a disabled son without ending his Medicaid and SSI eligibility.
      Which device fits?
    options:
      - A charitable remainder trust
      - A Totten trust
      - A mandatory support trust
      - A special needs trust
    answer: A special needs trust
    explanation: >-
      A special needs trust supplements public benefits without giving him a right to the funds.
      A trust that must pay for his support can be counted as his resource.
    authority: Standard estate planning practice
  - id: probate-trusts-early-termination
    kind: mcq
    prompt: >-
      A deceased settlor's trust holds funds until a beneficiary turns 35, to protect her from
      immaturity. At 25, as sole beneficiary, she asks to end it. Under the traditional rule,
      what is the result?
    options:
      - Denied, because a material purpose remains
      - Denied, because courts cannot end trusts
      - Granted, because she is an adult
      - Granted, because every beneficiary has consented
    answer: Denied, because a material purpose remains
    explanation: >-
      Beneficiaries cannot compel termination if it would defeat a material purpose of the settlor.
      Unanimous consent is necessary but not enough.
    authority: Uniform Trust Code § 411(b); Claflin doctrine
  - id: probate-trusts-duties-while-revocable
    kind: mcq
    prompt: >-
      A bank is trustee of a competent settlor's revocable trust. Her son, who takes at her death,
      objects to her withdrawals. Under the Uniform Trust Code, to whom does the bank now owe
      its duties?
    options:
      - The settlor's heirs as a class
      - The settlor alone
      - The son alone, as remainder beneficiary
      - The settlor and the son equally
    answer: The settlor alone
    explanation: >-
      While a trust is revocable, the trustee answers to the settlor. The son's rights are subject
      to her control until it becomes irrevocable.
    authority: Uniform Trust Code § 603
  - id: probate-trusts-classifying-receipts
    kind: mcq
    prompt: Under traditional trust accounting rules, which receipt is allocated to principal?
    options:
      - Interest on a corporate bond
      - Monthly rent from a trust building
      - Proceeds from selling a trust building
      - An ordinary cash dividend on shares of stock
    answer: Proceeds from selling a trust building
    explanation: >-
      Sale proceeds replace the asset and so remain principal. Rent, interest and ordinary dividends
      are income.
    authority: Uniform Principal and Income Act
  - id: probate-trusts-profit-from-breach
    kind: mcq
    prompt: >-
      A trustee secretly borrows $20,000 from the trust, invests it for himself, makes $8,000
      and returns the $20,000. What does he still owe the trust?
    options:
      - Half of his gain
      - The whole $8,000 that he gained from the breach
      - Nothing, as the trust lost no principal
      - Only interest at the legal rate
    answer: The whole $8,000 that he gained from the breach
    explanation: >-
      A trustee is liable for the greater of the loss caused or the profit made by a breach. Returning
      the principal does not let him keep the gain.
    authority: Uniform Trust Code § 1002(a)
