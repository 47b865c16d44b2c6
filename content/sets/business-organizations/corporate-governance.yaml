id: business-organizations-corporate-governance
areaId: business-organizations
title: Directors, officers and shareholders
order: 5
isPremium: true
keyRules:
  - >-
    Shareholders elect the directors, the board sets policy and appoints the officers, and the
    officers run daily operations.
  - >-
    A board acts as a body, either at a meeting with a quorum or by unanimous written consent.
  - >-
    Courts do not second-guess an informed, good-faith decision made by directors who have no
    personal stake in it.
  - >-
    A director's conflict-of-interest transaction stands if disinterested directors or shareholders
    approve it after disclosure, or if it is fair.
  - >-
    A shareholder sues directly for a personal injury and derivatively for an injury to the corporation.
items:
  - id: business-organizations-corporate-governance-quorum
    kind: term
    prompt: Quorum
    answer: The minimum number of directors or shares that must be present for a meeting to act.
    explanation: The usual default is a majority.
    authority: Model Bus. Corp. Act §§ 7.25, 8.24
  - id: business-organizations-corporate-governance-proxy
    kind: term
    prompt: Proxy
    answer: >-
      A shareholder's authorization for another person to cast the shareholder's votes at a meeting.
    explanation: The word is also used for the person who is appointed.
    authority: Model Bus. Corp. Act § 7.22
  - id: business-organizations-corporate-governance-cumulative
    kind: term
    prompt: Cumulative voting
    answer: >-
      A method of electing directors that lets a shareholder concentrate all votes on one candidate.
    explanation: It helps minority holders win a seat on the board.
    authority: Model Bus. Corp. Act § 7.28
  - id: business-organizations-corporate-governance-record-date
    kind: term
    prompt: Record date
    answer: >-
      The day on which one must be a listed shareholder in order to vote or receive a dividend.
    explanation: It lets the corporation fix a list even though shares keep changing hands.
    authority: Model Bus. Corp. Act § 7.07
  - id: business-organizations-corporate-governance-business-judgment
    kind: term
    prompt: Business judgment rule
    answer: >-
      The presumption that directors made a decision on an informed basis and in good faith.
    explanation: >-
      A plaintiff may rebut it by showing fraud, a conflict of interest or a grossly careless
      process.
    authority: Common law, majority rule
  - id: business-organizations-corporate-governance-derivative
    kind: term
    prompt: Derivative suit
    answer: An action that a shareholder brings to enforce a right belonging to the corporation.
    explanation: It is often aimed at directors, who are unlikely to sue themselves.
    authority: Fed. R. Civ. P. 23.1; Model Bus. Corp. Act § 7.40
  - id: business-organizations-corporate-governance-opportunity
    kind: term
    prompt: Corporate opportunity doctrine
    answer: >-
      The rule that a director or officer must offer the company a prospect in its line of business
      before taking it.
    explanation: It is an application of the duty of loyalty.
    authority: Common law, majority rule
  - id: business-organizations-corporate-governance-voting-trust
    kind: term
    prompt: Voting trust
    answer: >-
      An arrangement in which shareholders transfer legal title to their stock so that one holder
      can vote it.
    explanation: The original owners keep the economic benefits, such as dividends.
    authority: Model Bus. Corp. Act § 7.30
  - id: business-organizations-corporate-governance-staggered
    kind: term
    prompt: Staggered board
    answer: A body of directors divided into groups whose terms expire in different years.
    explanation: It provides continuity and slows a hostile change of control.
    authority: Model Bus. Corp. Act § 8.06
  - id: business-organizations-corporate-governance-minutes
    kind: term
    prompt: Minutes
    answer: The official written record of what was decided at a meeting.
    explanation: Paralegals often draft them and keep them in the corporate record book.
    authority: Model Bus. Corp. Act § 16.01
  - id: business-organizations-corporate-governance-director-stand-in
    kind: tf
    prompt: >-
      A director who cannot attend a board meeting may ordinarily vote by proxy, as a shareholder
      can.
    answer: false
    explanation: >-
      Directors must exercise their own judgment and cannot send a substitute. They may take part
      by phone or video if all participants can hear one another.
    authority: Model Bus. Corp. Act § 8.20; common law
  - id: business-organizations-corporate-governance-two-offices
    kind: tf
    prompt: >-
      Under the Model Business Corporation Act, one person may hold more than one office in a
      corporation at the same time.
    answer: true
    explanation: >-
      The act allows the same individual to hold several offices. Some older statutes required
      the president and the secretary to be different people.
    authority: Model Bus. Corp. Act § 8.40(d)
  - id: business-organizations-corporate-governance-director-shares
    kind: tf
    prompt: >-
      Under the Model Business Corporation Act, a director must own stock in the corporation.
    answer: false
    explanation: >-
      A director need not be a shareholder or a resident of the state. The articles or bylaws
      may add such qualifications.
    authority: Model Bus. Corp. Act § 8.02
  - id: business-organizations-corporate-governance-removal
    kind: tf
    prompt: >-
      Under the Model Business Corporation Act, shareholders may remove a director without cause
      unless the articles provide otherwise.
    answer: true
    explanation: >-
      Removal with or without cause is the default rule. It must take place at a meeting whose
      notice states that purpose.
    authority: Model Bus. Corp. Act § 8.08
  - id: business-organizations-corporate-governance-skipped-annual-meeting
    kind: tf
    prompt: >-
      Under the Model Business Corporation Act, failing to hold the annual shareholders' meeting
      invalidates the corporation's later acts.
    answer: false
    explanation: >-
      The failure does not affect the validity of corporate action, and the sitting directors
      stay in office. A shareholder may ask a court to order the meeting.
    authority: Model Bus. Corp. Act §§ 7.01, 7.03
  - id: business-organizations-corporate-governance-new-president
    kind: mcq
    prompt: >-
      A corporation's president resigns. Under the usual allocation of corporate powers, who chooses
      the successor?
    options:
      - The shareholders, at a special meeting
      - The largest single shareholder
      - The board of directors
      - The remaining officers, by majority vote
    answer: The board of directors
    explanation: >-
      The board appoints and removes officers. Shareholders influence that choice only indirectly,
      by electing the directors.
    authority: Model Bus. Corp. Act § 8.40
  - id: business-organizations-corporate-governance-counting-the-board
    kind: mcq
    prompt: >-
      A board has nine seats, and five directors attend a properly called meeting. Under the Model
      Act's default rules, what is the smallest number of votes that can pass a resolution?
    options:
      - Four
      - Five
      - Three
      - Two
    answer: Three
    explanation: >-
      Five of nine is a quorum, and the board then acts by a majority of those present. A majority
      of the whole board, five votes, is not required.
    authority: Model Bus. Corp. Act § 8.24
  - id: business-organizations-corporate-governance-missing-signature
    kind: mcq
    prompt: >-
      A paralegal circulates a written consent for board action in place of a meeting. Four of
      the five directors sign, and the fifth refuses. Under the Model Act's default rule, what
      is the result?
    options:
      - The action fails, because a board can act only in a meeting
      - The action fails, because each director must sign
      - The action passes, because over two-thirds signed
      - The action passes, because a majority signed
    answer: The action fails, because each director must sign
    explanation: >-
      A board may act without a meeting only by unanimous written consent. The four directors
      can still pass the measure by calling a meeting.
    authority: Model Bus. Corp. Act § 8.21
  - id: business-organizations-corporate-governance-meeting-notice
    kind: mcq
    prompt: >-
      Under the Model Business Corporation Act, how far in advance must notice of a shareholders'
      meeting be given?
    options:
      - From 2 to 10 days
      - From 60 to 120 days
      - From 10 to 60 days
      - From 30 to 90 days
    answer: From 10 to 60 days
    explanation: >-
      Notice must be given no fewer than 10 and no more than 60 days before the meeting. Two days
      is the default notice for a special meeting of the board.
    authority: Model Bus. Corp. Act §§ 7.05(a), 8.22(b)
  - id: business-organizations-corporate-governance-attended-anyway
    kind: mcq
    prompt: >-
      A shareholder receives no notice of the annual meeting but hears of it, attends and votes
      without objecting. She later challenges the meeting for lack of notice. What is the result?
    options:
      - She wins, because a waiver must be in writing
      - She wins, because defective notice voids a meeting
      - She loses, because annual meetings need no notice
      - She loses, because her attendance waived the defect
    answer: She loses, because her attendance waived the defect
    explanation: >-
      Attending a meeting waives a notice defect unless the shareholder objects at the start.
      A signed waiver is another way to waive notice but not the only one.
    authority: Model Bus. Corp. Act § 7.06(b)
  - id: business-organizations-corporate-governance-stacking-votes
    kind: mcq
    prompt: >-
      A shareholder owns 200 voting shares in a corporation that uses cumulative voting. Three
      directors are being elected. What is the most votes that she may cast for one candidate?
    options:
      - '400'
      - '300'
      - '600'
      - '200'
    answer: '600'
    explanation: >-
      She multiplies her shares by the number of seats and may give all 600 votes to one candidate.
      The cap of 200 per candidate applies under straight voting.
    authority: Model Bus. Corp. Act § 7.28(c)
  - id: business-organizations-corporate-governance-sold-before-meeting
    kind: mcq
    prompt: >-
      The record date for a June 1 meeting is May 1. A shareholder sells all her shares on May
      15 and gives the buyer no proxy. Whom does the corporation recognize as entitled to vote
      them?
    options:
      - Each of them, for half
      - Neither of them
      - The buyer
      - The seller
    answer: The seller
    explanation: >-
      The holder on the record date is entitled to vote, even after selling. A buyer who wants
      the vote should obtain the seller's proxy.
    authority: Model Bus. Corp. Act § 7.07
  - id: business-organizations-corporate-governance-failed-product
    kind: mcq
    prompt: >-
      After studying market reports and expert advice, directors with no personal stake approve
      a new product. It fails and costs the corporation millions. Are they personally liable?
    options:
      - No, because they made an informed decision in good faith
      - Yes, because they relied on others for information
      - No, because directors owe no duty of care to the corporation
      - Yes, because the decision proved to be unreasonable
    answer: No, because they made an informed decision in good faith
    explanation: >-
      The business judgment rule protects a careful, disinterested decision even when it turns
      out badly. Directors are entitled to rely on reports from experts whom they reasonably believe
      to be competent.
    authority: Model Bus. Corp. Act §§ 8.30, 8.31
  - id: business-organizations-corporate-governance-director-warehouse
    kind: mcq
    prompt: >-
      A director wants to sell her own warehouse to the corporation. Which step best protects
      the sale from a later challenge?
    options:
      - Selling through a company that she owns
      - Full disclosure, followed by approval of the disinterested directors
      - Approval by the president, whom she appointed
      - Approval by the board with her own vote breaking a tie
    answer: Full disclosure, followed by approval of the disinterested directors
    explanation: >-
      A conflicting-interest transaction is protected when qualified directors approve it knowing
      the material facts. Her own vote cannot supply that approval, and an intermediary that she
      owns leaves the conflict in place.
    authority: Model Bus. Corp. Act §§ 8.61, 8.62
  - id: business-organizations-corporate-governance-absentee-director
    kind: mcq
    prompt: >-
      For years a director attends no meetings and reads no financial statements. Officers meanwhile
      steal funds in a way that the statements plainly revealed. She gained nothing. Which duty
      has she most clearly failed to meet?
    options:
      - The duty of confidentiality
      - The duty not to compete
      - The duty of care
      - The duty of obedience
    answer: The duty of care
    explanation: >-
      A director must stay informed and give reasonable attention to the corporation's affairs.
      Receiving no personal benefit is no defense to neglect of that duty.
    authority: Model Bus. Corp. Act § 8.30
  - id: business-organizations-corporate-governance-whose-claim
    kind: mcq
    prompt: >-
      Which claim may a shareholder bring directly, and not only on the corporation's behalf?
    options:
      - A claim that the board wasted assets
      - A claim that she was denied her right to vote
      - A claim that an officer embezzled company funds
      - A claim that a supplier breached its contract
    answer: A claim that she was denied her right to vote
    explanation: >-
      Voting rights belong to the shareholder personally. Embezzlement, waste and a supplier's
      breach injure the corporation, even though they also lower the value of her shares.
    authority: Common law, majority rule
  - id: business-organizations-corporate-governance-before-suing
    kind: mcq
    prompt: >-
      A shareholder wants to sue the directors on the corporation's behalf. Under the Model Business
      Corporation Act, what must she do first?
    options:
      - Make a written demand on the corporation
      - File a complaint with the secretary of state
      - Acquire at least 10 percent of the stock
      - Obtain the approval of a majority of the shares
    answer: Make a written demand on the corporation
    explanation: >-
      She must demand that the corporation act and ordinarily wait 90 days. She must have held
      shares when the wrong occurred, but there is no minimum percentage.
    authority: Model Bus. Corp. Act §§ 7.41, 7.42
  - id: business-organizations-corporate-governance-seeing-the-books
    kind: mcq
    prompt: >-
      A shareholder demands to inspect a corporation's accounting records. Which purpose is a
      proper one?
    options:
      - Harassing an officer over a personal dispute
      - Gathering pricing data for a competitor that she owns
      - Finding the value of her shares
      - Compiling sales leads for her own business
    answer: Finding the value of her shares
    explanation: >-
      A shareholder may inspect accounting records in good faith for a purpose related to her
      interest as a shareholder, such as valuation. Helping a competitor serves an outside interest.
    authority: Model Bus. Corp. Act § 16.02
  - id: business-organizations-corporate-governance-winning-director
    kind: mcq
    prompt: >-
      A director is sued for acts taken as a director and wins a complete dismissal. The articles
      and bylaws are silent on expenses. Under the Model Act, who bears her reasonable legal fees?
    options:
      - The director, unless the corporation is insured
      - The corporation, which is required to indemnify her
      - The corporation, if the shareholders agree
      - The director, because the bylaws are silent
    answer: The corporation, which is required to indemnify her
    explanation: >-
      Indemnification is mandatory for a director who is wholly successful in the defense. The
      right comes from the statute, so it does not depend on a bylaw or a shareholder vote.
    authority: Model Bus. Corp. Act § 8.52
  - id: business-organizations-corporate-governance-silent-director
    kind: mcq
    prompt: >-
      A director attends a meeting at which the board approves a payment that she privately thinks
      is unlawful. She says nothing, and the minutes record no dissent or abstention. How does
      the Model Act treat her?
    options:
      - As having been absent
      - As having dissented
      - As having abstained
      - As having assented
    answer: As having assented
    explanation: >-
      A director who is present is deemed to assent unless she objects to the meeting or has her
      dissent or abstention recorded or delivered in writing. Private disagreement does not count
      as an abstention.
    authority: Model Bus. Corp. Act § 8.24(d)
  - id: business-organizations-corporate-governance-keeping-it-in-family
    kind: mcq
    prompt: >-
      Three owners of a small corporation want to make sure that if one dies or leaves, the others
      can purchase that owner's stock at a set price. Which document does this?
    options:
      - An irrevocable proxy
      - A voting agreement
      - A buy-sell agreement
      - A stock subscription
    answer: A buy-sell agreement
    explanation: >-
      A buy-sell agreement restricts transfers and fixes when and at what price shares will be
      bought. A voting agreement controls how shares are voted and not who may own them.
    authority: Model Bus. Corp. Act § 6.27
