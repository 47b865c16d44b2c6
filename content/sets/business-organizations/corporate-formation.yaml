id: business-organizations-corporate-formation
areaId: business-organizations
title: Forming a corporation
order: 4
isPremium: true
keyRules:
  - >-
    A corporation is a legal person separate from its shareholders, and it comes into existence
    when the state files its articles.
  - >-
    The articles state the corporation's name, authorized shares, registered office and agent,
    and incorporators, while the bylaws hold its internal rules.
  - >-
    A promoter is personally liable on a contract made before incorporation unless the other party
    agrees otherwise.
  - >-
    A court may hold shareholders liable for corporate debts when they abuse the corporate form
    and injustice would result.
  - >-
    A corporation must register before doing business in another state and must keep up its reports
    and registered agent to stay in good standing.
items:
  - id: business-organizations-corporate-formation-articles
    kind: term
    prompt: Articles of incorporation
    answer: The public document that is filed with the state to create a corporation.
    explanation: Some states call it a charter or a certificate of incorporation.
    authority: Model Bus. Corp. Act § 2.02
  - id: business-organizations-corporate-formation-bylaws
    kind: term
    prompt: Bylaws
    answer: >-
      A corporation's internal rules on matters such as meetings, offices and voting procedures.
    explanation: They are kept with the corporate records and are not filed with the state.
    authority: Model Bus. Corp. Act § 2.06
  - id: business-organizations-corporate-formation-promoter
    kind: term
    prompt: Promoter
    answer: >-
      A person who arranges financing, property and contracts for a corporation that is not yet
      formed.
    explanation: This person owes fiduciary duties to the future corporation and its investors.
    authority: Common law, majority rule
  - id: business-organizations-corporate-formation-incorporator
    kind: term
    prompt: Incorporator
    answer: The person who signs and delivers the document that creates a corporation.
    explanation: The role is largely formal, and the person need not become a shareholder.
    authority: Model Bus. Corp. Act § 2.01
  - id: business-organizations-corporate-formation-registered-agent
    kind: term
    prompt: Registered agent
    answer: >-
      The person or company designated to receive service of process for an entity in a state.
    explanation: The designee must have a street address in that state.
    authority: Model Bus. Corp. Act § 5.01
  - id: business-organizations-corporate-formation-foreign
    kind: term
    prompt: Foreign corporation
    answer: A company doing business in a state other than the one where it was formed.
    explanation: The same company is domestic in the state of its formation.
    authority: Model Bus. Corp. Act § 1.40
  - id: business-organizations-corporate-formation-close
    kind: term
    prompt: Close corporation
    answer: A company whose stock is held by a few people and is not publicly traded.
    explanation: Its owners usually work in the business and restrict transfers of their shares.
    authority: State corporation statutes
  - id: business-organizations-corporate-formation-s-corporation
    kind: term
    prompt: S corporation
    answer: >-
      An eligible small company that has elected to have its income taxed directly to its shareholders.
    explanation: The status is a federal tax election and not a separate kind of state-law entity.
    authority: 26 U.S.C. §§ 1361, 1362
  - id: business-organizations-corporate-formation-piercing
    kind: term
    prompt: Piercing the corporate veil
    answer: A court's disregard of the entity in order to hold its owners liable for its debts.
    explanation: Courts use it sparingly and almost only against closely held companies.
    authority: Common law, majority rule
  - id: business-organizations-corporate-formation-ultra-vires
    kind: term
    prompt: Ultra vires act
    answer: An action beyond the purposes or powers that a corporation's charter gives it.
    explanation: It is rare today, because most charters allow any lawful business.
    authority: Model Bus. Corp. Act § 3.04
  - id: business-organizations-corporate-formation-home-state
    kind: tf
    prompt: A corporation must be incorporated in the state where it has its principal office.
    answer: false
    explanation: >-
      A business may incorporate in any state, whether or not it operates there. Many choose Delaware
      for its developed corporate law.
    authority: State corporation statutes
  - id: business-organizations-corporate-formation-duration
    kind: tf
    prompt: >-
      Under the Model Business Corporation Act, a corporation has perpetual duration unless its
      articles provide otherwise.
    answer: true
    explanation: >-
      The corporation's existence does not depend on who owns it. It continues despite the death
      of a shareholder or a transfer of all of its stock.
    authority: Model Bus. Corp. Act § 3.02
  - id: business-organizations-corporate-formation-nonprofit-surplus
    kind: tf
    prompt: A nonprofit corporation loses its status if its revenue exceeds its expenses.
    answer: false
    explanation: >-
      A nonprofit may earn a surplus and pay reasonable salaries. What it may not do is distribute
      its earnings to members, directors or other insiders.
    authority: State nonprofit corporation statutes; 26 U.S.C. § 501(c)(3)
  - id: business-organizations-corporate-formation-name-clearance
    kind: tf
    prompt: >-
      A state's acceptance of a corporate name does not establish that the name is free of trademark
      conflicts.
    answer: true
    explanation: >-
      The filing office generally compares the name only with others in its own records. A
      separate trademark search is needed to find competing rights.
    authority: Model Bus. Corp. Act § 4.01
  - id: business-organizations-corporate-formation-professional-shield
    kind: tf
    prompt: >-
      A physician who practices through a professional corporation remains personally liable for
      her own malpractice.
    answer: true
    explanation: >-
      The entity can shield its owners from ordinary business debts. It does not protect a professional
      from liability for her own negligence.
    authority: State professional corporation statutes
  - id: business-organizations-corporate-formation-start-date
    kind: mcq
    prompt: >-
      An incorporator signs articles on March 1, and the secretary of state files them on March
      4. Bylaws are adopted on March 10, and shares are issued on March 15. With no delayed effective
      date, when does the corporation begin to exist under the Model Act?
    options:
      - March 4
      - March 10
      - March 1
      - March 15
    answer: March 4
    explanation: >-
      Corporate existence begins when the articles are filed. Adopting bylaws and issuing shares
      complete the organization of a corporation that already exists.
    authority: Model Bus. Corp. Act § 2.03(a)
  - id: business-organizations-corporate-formation-required-content
    kind: mcq
    prompt: >-
      A paralegal is drafting articles of incorporation under the Model Business Corporation Act.
      Which item must be included?
    options:
      - The names of the initial shareholders
      - A description of the specific business
      - The number of authorized shares
      - The date of the annual meeting
    answer: The number of authorized shares
    explanation: >-
      The articles must state how many shares the corporation may issue. A purpose clause is optional,
      because a corporation may engage in any lawful business unless its articles say otherwise.
    authority: Model Bus. Corp. Act §§ 2.02(a), 3.01
  - id: business-organizations-corporate-formation-early-lease
    kind: mcq
    prompt: >-
      A founder signs a lease for a corporation that both sides know is not yet formed. The corporation
      is later formed and adopts the lease. The landlord never agrees to release anyone. Who is
      liable for the rent?
    options:
      - The corporation alone, since it adopted the lease
      - Neither, since the named tenant did not exist
      - The founder alone, since he signed the lease
      - Both the founder and the corporation
    answer: Both the founder and the corporation
    explanation: >-
      A promoter is liable on a preincorporation contract, and the corporation becomes liable
      too when it adopts the contract. Adoption does not release the promoter; that takes a novation.
    authority: Model Bus. Corp. Act § 2.04; common law
  - id: business-organizations-corporate-formation-unwanted-order
    kind: mcq
    prompt: >-
      Before incorporation, a promoter orders equipment in the future corporation's name. Once
      formed, the corporation's board rejects the order and refuses delivery. Is the corporation
      liable to the seller?
    options:
      - No, because it never adopted the contract
      - Yes, because formation transfers the promoter's contracts
      - Yes, because the promoter was acting as its agent
      - No, because the contract was void for everyone
    answer: No, because it never adopted the contract
    explanation: >-
      A corporation is bound by a preincorporation contract only if it adopts it, expressly or
      by accepting its benefits. The promoter could not be the agent of a principal that did not
      exist.
    authority: Common law, majority rule
  - id: business-organizations-corporate-formation-personal-piggy-bank
    kind: mcq
    prompt: >-
      A creditor wants to hold a corporation's only shareholder liable for its debt. Which fact
      helps the creditor most?
    options:
      - He is both the only director and the president
      - He paid his personal bills from the corporate account
      - He elected S corporation status to reduce his taxes
      - He incorporated in order to limit his liability
    answer: He paid his personal bills from the corporate account
    explanation: >-
      Mixing personal and corporate funds suggests that the corporation is only the owner's alter
      ego. Incorporating to limit liability is a lawful purpose, and one person may hold every
      role.
    authority: Common law, alter ego doctrine
  - id: business-organizations-corporate-formation-lost-in-mail
    kind: mcq
    prompt: >-
      Owners sign proper articles and mail them for filing, then do business believing in good
      faith that they are incorporated. The articles never arrive. In states that recognize it,
      which doctrine rests on that good-faith attempt?
    options:
      - De jure corporation
      - The internal affairs doctrine
      - The ultra vires doctrine
      - De facto corporation
    answer: De facto corporation
    explanation: >-
      A good-faith attempt to incorporate, followed by operating as a corporation, can protect
      the owners as a de facto corporation. A de jure corporation is one that actually complied
      with the statute.
    authority: Common law, de facto corporation doctrine
  - id: business-organizations-corporate-formation-denying-existence
    kind: mcq
    prompt: >-
      A customer contracts with a business as a corporation and receives its goods. Sued for the
      price, the customer argues that the business was never validly incorporated. Which doctrine
      answers that defense?
    options:
      - Piercing the corporate veil
      - Promoter liability
      - Corporation by estoppel
      - Respondeat superior
    answer: Corporation by estoppel
    explanation: >-
      A party who dealt with a business as a corporation may be barred from denying its existence
      to escape the contract. Veil piercing does the reverse, disregarding a corporation that
      does exist.
    authority: Common law, corporation by estoppel
  - id: business-organizations-corporate-formation-ineligible-owner
    kind: mcq
    prompt: A corporation wants to elect S status. Which fact would make it ineligible?
    options:
      - One of its shareholders is a resident alien
      - One of its shareholders is a partnership
      - It has 75 individual shareholders
      - It has both voting and nonvoting common stock
    answer: One of its shareholders is a partnership
    explanation: >-
      Shareholders must generally be individuals, estates or certain trusts, and there may be
      up to 100 of them. Differences in voting rights alone do not create a forbidden second class
      of stock.
    authority: 26 U.S.C. § 1361(b)(1), (c)(4)
  - id: business-organizations-corporate-formation-taxed-twice
    kind: mcq
    prompt: >-
      A C corporation earns a profit and pays part of it to its shareholders as a dividend. Who
      owes federal income tax?
    options:
      - The corporation only, on the whole profit
      - The corporation only, on the part that it retained
      - The corporation on the profit, and the shareholders on the dividend
      - The shareholders only, each on a share of the whole profit
    answer: The corporation on the profit, and the shareholders on the dividend
    explanation: >-
      A C corporation pays tax on its income and gets no deduction for dividends, which are then
      income to the shareholders. Taxing only the shareholders is the treatment of an S corporation.
    authority: 26 U.S.C. §§ 11, 301
  - id: business-organizations-corporate-formation-crossing-state-lines
    kind: mcq
    prompt: >-
      Under the Model Business Corporation Act, which activity in another state would most likely
      require a corporation to register there?
    options:
      - Holding a meeting of its board of directors at a hotel
      - Keeping a bank account
      - Operating a retail store with local employees
      - Defending a lawsuit in a local court
    answer: Operating a retail store with local employees
    explanation: >-
      Regular local business requires registration as a foreign corporation. Bank accounts, internal
      meetings and litigation are on the act's list of activities that do not count as doing business.
    authority: Model Bus. Corp. Act ch. 15
  - id: business-organizations-corporate-formation-unregistered-plaintiff
    kind: mcq
    prompt: >-
      An out-of-state corporation has been doing business in a state without registering. Under
      the Model Business Corporation Act, what is one consequence?
    options:
      - Its shareholders become personally liable for its debts
      - It cannot defend a suit brought against it there
      - Its contracts made in the state are void
      - It cannot maintain a suit there until it registers
    answer: It cannot maintain a suit there until it registers
    explanation: >-
      The corporation is barred from maintaining a proceeding in the state's courts until it registers.
      Its contracts remain valid, and it may still defend itself.
    authority: Model Bus. Corp. Act ch. 15
  - id: business-organizations-corporate-formation-first-meeting
    kind: mcq
    prompt: >-
      A corporation's articles, which name the initial directors, have just been filed. Which
      task belongs on the agenda for the organizational meeting?
    options:
      - Appointing the officers
      - Signing the articles of incorporation
      - Reserving the corporate name
      - Choosing the state of incorporation
    answer: Appointing the officers
    explanation: >-
      At the organizational meeting the directors appoint officers, adopt bylaws and usually authorize
      the first shares. Reserving a name is a step taken before filing.
    authority: Model Bus. Corp. Act § 2.05
  - id: business-organizations-corporate-formation-inconsistent-documents
    kind: mcq
    prompt: >-
      A corporation's articles fix the board at five directors. A bylaw adopted later says that
      there will be seven. Which controls?
    options:
      - The bylaw, because board size is an internal matter
      - The bylaw, because it was adopted later
      - Neither, until a court resolves the conflict
      - The articles, because bylaws may not conflict with them
    answer: The articles, because bylaws may not conflict with them
    explanation: >-
      Bylaws must be consistent with the statute and the articles. A later date does not help;
      changing the number requires amending the articles.
    authority: Model Bus. Corp. Act § 2.06(b)
  - id: business-organizations-corporate-formation-closing-checklist
    kind: mcq
    prompt: >-
      Before a loan closing, a lender wants official proof that the corporate borrower exists
      and is current in its state filings. What should the paralegal order?
    options:
      - A certificate of good standing
      - An employer identification number
      - A certified copy of the bylaws
      - An incumbency certificate
    answer: A certificate of good standing
    explanation: >-
      The secretary of state issues this certificate, also called a certificate of existence.
      An incumbency certificate comes from the corporation itself and identifies its officers.
    authority: Model Bus. Corp. Act § 1.28
  - id: business-organizations-corporate-formation-ignored-reports
    kind: mcq
    prompt: >-
      A corporation ignores its annual reports and franchise taxes, along with the state's warning
      notice. What may the secretary of state do?
    options:
      - Remove and replace its directors
      - Convert it to a general partnership
      - Dissolve it administratively
      - Sell its shares to pay the taxes
    answer: Dissolve it administratively
    explanation: >-
      Failing to file reports or pay fees is a ground for administrative dissolution. The corporation
      can usually be reinstated by curing the default, and the state does not take over its management.
    authority: Model Bus. Corp. Act §§ 14.20, 14.21
  - id: business-organizations-corporate-formation-which-state-law
    kind: mcq
    prompt: >-
      A corporation is incorporated in Delaware, has its headquarters in Ohio and sells mostly
      in Texas. A shareholder in Florida disputes how its directors were elected. Which state's
      law ordinarily governs?
    options:
      - Ohio
      - Texas
      - Florida
      - Delaware
    answer: Delaware
    explanation: >-
      Under the internal affairs doctrine, the law of the state of incorporation governs relations
      among a corporation, its directors and its shareholders. The location of the headquarters
      does not change that.
    authority: Common law, internal affairs doctrine
