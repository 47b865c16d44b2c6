id: business-organizations-finance-and-changes
areaId: business-organizations
title: Stock, mergers and dissolution
order: 6
isPremium: true
keyRules:
  - >-
    A corporation raises money by issuing equity, which gives ownership, or debt, which must be
    repaid before the owners receive anything.
  - >-
    Dividends are in the board's discretion and may not be paid if they would leave the corporation
    insolvent.
  - >-
    A public offering of securities must be registered unless an exemption applies, and the antifraud
    rules apply either way.
  - >-
    A merger, a sale of substantially all assets or a voluntary dissolution generally needs the
    approval of both the board and the shareholders.
  - >-
    The survivor of a merger takes on all of the other company's liabilities, while a buyer of
    assets generally does not.
items:
  - id: business-organizations-finance-and-changes-common
    kind: term
    prompt: Common stock
    answer: >-
      The basic class of ownership, which usually carries votes and the last claim on assets.
    explanation: Its holders take the greatest risk and gain the most from growth.
    authority: Model Bus. Corp. Act § 6.01
  - id: business-organizations-finance-and-changes-preferred
    kind: term
    prompt: Preferred stock
    answer: A class of ownership with priority in dividends or on liquidation.
    explanation: It often has limited voting rights or none.
    authority: Model Bus. Corp. Act § 6.01(c)
  - id: business-organizations-finance-and-changes-par
    kind: term
    prompt: Par value
    answer: A stated minimum price for which a share may be issued.
    explanation: >-
      It is usually a token amount unrelated to market price, and the Model Act makes it optional.
    authority: State corporation statutes
  - id: business-organizations-finance-and-changes-debenture
    kind: term
    prompt: Debenture
    answer: A long-term corporate debt instrument that is not backed by collateral.
    explanation: Its holder is a creditor who relies on the company's general credit.
    authority: Standard corporate finance usage
  - id: business-organizations-finance-and-changes-preemptive
    kind: term
    prompt: Preemptive right
    answer: >-
      A shareholder's entitlement to buy part of a new issue so as to keep the same percentage
      of ownership.
    explanation: Under the Model Act, it exists only if the articles provide for it.
    authority: Model Bus. Corp. Act § 6.30
  - id: business-organizations-finance-and-changes-merger
    kind: term
    prompt: Merger
    answer: A combination in which one existing corporation absorbs another and survives.
    explanation: The absorbed company ceases to exist without a separate dissolution.
    authority: Model Bus. Corp. Act § 11.07
  - id: business-organizations-finance-and-changes-consolidation
    kind: term
    prompt: Statutory consolidation
    answer: >-
      A combination in which two corporations both cease to exist and a new one takes their place.
    explanation: It can be remembered as A plus B equals C.
    authority: State corporation statutes
  - id: business-organizations-finance-and-changes-appraisal
    kind: term
    prompt: Appraisal right
    answer: >-
      A dissenting shareholder's entitlement to be paid fair value for stock after certain major
      changes.
    explanation: It is also called a dissenter's right.
    authority: Model Bus. Corp. Act § 13.02
  - id: business-organizations-finance-and-changes-tender-offer
    kind: term
    prompt: Tender offer
    answer: >-
      A public bid made directly to a company's shareholders to buy their stock, usually at a
      premium.
    explanation: It lets a bidder seek control without the approval of the target's board.
    authority: 15 U.S.C. § 78n(d)
  - id: business-organizations-finance-and-changes-blue-sky
    kind: term
    prompt: Blue sky laws
    answer: State statutes that regulate the offer and sale of securities.
    explanation: An issuer must consider them in addition to the federal acts.
    authority: State securities statutes
  - id: business-organizations-finance-and-changes-paid-in-services
    kind: tf
    prompt: >-
      Under the Model Business Corporation Act, a corporation may issue shares in exchange for
      a promissory note or a contract for future services.
    answer: true
    explanation: >-
      The board may accept any tangible or intangible property or benefit that it finds adequate.
      Older statutes allowed only money, property or services already performed.
    authority: Model Bus. Corp. Act § 6.21(b)
  - id: business-organizations-finance-and-changes-sec-approval
    kind: tf
    prompt: >-
      When a registration statement becomes effective, the SEC has found the securities to be
      a sound investment.
    answer: false
    explanation: >-
      Federal registration is about disclosure and not merit. It is unlawful to tell a buyer that
      the SEC has approved the securities.
    authority: 15 U.S.C. § 77w
  - id: business-organizations-finance-and-changes-small-company-fraud
    kind: tf
    prompt: >-
      The federal rule against securities fraud applies only to stock that is traded on an exchange.
    answer: false
    explanation: >-
      Rule 10b-5 covers the purchase or sale of any security by means of interstate commerce.
      It reaches a private sale of shares in a small corporation.
    authority: 15 U.S.C. § 78j(b); 17 C.F.R. § 240.10b-5
  - id: business-organizations-finance-and-changes-after-dissolution
    kind: tf
    prompt: A corporation can still sue and be sued after it has filed articles of dissolution.
    answer: true
    explanation: >-
      A dissolved corporation continues to exist for the purpose of winding up. It may collect
      its assets and resolve claims but may not carry on new business.
    authority: Model Bus. Corp. Act § 14.05
  - id: business-organizations-finance-and-changes-split-value
    kind: tf
    prompt: >-
      A two-for-one stock split leaves each shareholder's percentage of ownership unchanged.
    answer: true
    explanation: >-
      Every holder's shares double, so no one gains on anyone else. A split changes the number
      of shares and lowers the price of each.
    authority: Standard corporate finance usage
  - id: business-organizations-finance-and-changes-counting-shares
    kind: mcq
    prompt: >-
      A corporation's articles authorize 10,000 shares. It has issued 6,000 and later bought back
      1,000 of them. How many shares are outstanding?
    options:
      - 6,000
      - 9,000
      - 4,000
      - 5,000
    answer: 5,000
    explanation: >-
      Outstanding shares are those issued and still held by shareholders. The 1,000 reacquired
      shares, traditionally called treasury shares, do not count and cannot be voted.
    authority: Model Bus. Corp. Act § 6.03
  - id: business-organizations-finance-and-changes-out-of-shares
    kind: mcq
    prompt: >-
      A corporation has issued every share that its articles authorize and wants to sell more
      to an investor. What must it do first?
    options:
      - Pass a board resolution and nothing more
      - Amend its articles
      - Amend its bylaws to raise the limit
      - Report the sale in its next annual report
    answer: Amend its articles
    explanation: >-
      The articles set the ceiling on shares, so raising it takes an amendment, ordinarily approved
      by the board and the shareholders and then filed. A board resolution is enough only for
      shares that are already authorized.
    authority: Model Bus. Corp. Act §§ 6.01, 10.03
  - id: business-organizations-finance-and-changes-no-dividend
    kind: mcq
    prompt: >-
      A profitable corporation's board decides in good faith to reinvest all earnings. A common
      shareholder sues to compel a dividend. What is the likely result?
    options:
      - She wins, if most shareholders support her
      - She loses, because dividends are left to the board's discretion
      - She loses, because only preferred stock may receive dividends
      - She wins, because the corporation had profits
    answer: She loses, because dividends are left to the board's discretion
    explanation: >-
      Shareholders have no right to a dividend until the board declares one. Profits make a dividend
      lawful, but a court will compel one only for bad faith or abuse of discretion.
    authority: Model Bus. Corp. Act § 6.40(a); common law
  - id: business-organizations-finance-and-changes-skipped-years
    kind: mcq
    prompt: >-
      Cumulative preferred stock carries a $5 annual dividend. The board paid nothing for the
      last two years. How much must each preferred share receive this year before the common stock
      gets a dividend?
    options:
      - $20
      - $15
      - $5
      - $10
    answer: $15
    explanation: >-
      Unpaid cumulative dividends carry forward, so two missed years and the current year must
      be paid first. Only the current $5 would be owed on noncumulative stock.
    authority: Standard corporate finance usage
  - id: business-organizations-finance-and-changes-cannot-pay-bills
    kind: mcq
    prompt: >-
      A corporation's assets exceed its liabilities, but a proposed dividend would leave it unable
      to pay its bills as they come due. Under the Model Act, may the board pay it?
    options:
      - Yes, because it passes the balance sheet test
      - No, because it fails the equity insolvency test
      - No, unless the shareholders unanimously approve
      - Yes, if the corporation had a profit this year
    answer: No, because it fails the equity insolvency test
    explanation: >-
      A distribution must pass both tests: the corporation must be able to pay its debts as they
      come due, and its assets must cover its liabilities. Passing only the balance sheet test
      is not enough.
    authority: Model Bus. Corp. Act § 6.40(c)
  - id: business-organizations-finance-and-changes-debt-or-equity
    kind: mcq
    prompt: >-
      A client asks why a corporation might raise money with bonds and not with new common stock.
      Which is an advantage of bonds?
    options:
      - The principal does not have to be repaid
      - The board may skip payments in a bad year
      - The interest paid is generally deductible
      - The holders share in any business losses first
    answer: The interest paid is generally deductible
    explanation: >-
      A corporation may generally deduct interest but not dividends, and bonds do not dilute the
      owners' control. The price is that interest and principal must be paid even in bad years.
    authority: 26 U.S.C. § 163(a)
  - id: business-organizations-finance-and-changes-citrus-grove
    kind: mcq
    prompt: >-
      A company sells small plots in a citrus grove to distant buyers, along with contracts under
      which it farms all the plots together and sends the buyers the profits. Why is this likely
      a security?
    options:
      - Any sale of land for investment is treated as a security
      - The buyers live in states other than the one where the grove is located
      - The company that sells the plots is a corporation
      - The buyers invest in a common enterprise and expect profit from others' efforts
    answer: The buyers invest in a common enterprise and expect profit from others' efforts
    explanation: >-
      An investment of money in a common enterprise, with profits expected from the efforts of
      others, is an investment contract. A plain sale of land is not a security, even if the buyer
      hopes that it will rise in value.
    authority: SEC v. W.J. Howey Co., 328 U.S. 293 (1946)
  - id: business-organizations-finance-and-changes-going-public
    kind: mcq
    prompt: >-
      A corporation plans to offer its stock to the public for the first time. Which federal statute
      requires it to register the offering and provide a prospectus?
    options:
      - The Securities Exchange Act of 1934
      - The Sarbanes-Oxley Act of 2002
      - The Investment Company Act of 1940
      - The Securities Act of 1933
    answer: The Securities Act of 1933
    explanation: >-
      The 1933 Act governs the offer and sale of new securities. The 1934 Act governs later trading
      and the periodic reports of public companies.
    authority: 15 U.S.C. § 77e
  - id: business-organizations-finance-and-changes-few-investors
    kind: mcq
    prompt: >-
      A startup sells stock to five wealthy, experienced investors who have full access to its
      financial information. It does no advertising. Which exemption from federal registration
      most likely applies?
    options:
      - The private offering exemption
      - The charitable issuer exemption
      - The short-term commercial paper exemption
      - The government securities exemption
    answer: The private offering exemption
    explanation: >-
      An issuer need not register a transaction that involves no public offering, as when the
      buyers can fend for themselves. The exemptions for charities, governments and commercial
      paper depend on the kind of issuer or instrument, and a startup's stock fits none of them.
    authority: 15 U.S.C. § 77d(a)(2)
  - id: business-organizations-finance-and-changes-overheard-deal
    kind: mcq
    prompt: >-
      A paralegal learns at work that a firm client is about to acquire a public company. Before
      the announcement, she secretly buys the target's stock. Has she violated federal securities
      law?
    options:
      - Yes, but only if she bought over 10 percent of the stock
      - No, because she is not an insider of the target
      - Yes, because she misused confidential information entrusted to her
      - No, because she made no false statement to the seller
    answer: Yes, because she misused confidential information entrusted to her
    explanation: >-
      Trading on material nonpublic information in breach of a duty to its source is fraud under
      the misappropriation theory. She need not have any tie to the company whose stock she buys.
    authority: United States v. O'Hagan, 521 U.S. 642 (1997)
  - id: business-organizations-finance-and-changes-quick-resale
    kind: mcq
    prompt: >-
      A director of a public company buys its stock on the market in January and sells it at a
      profit in April, using no inside information. What is the consequence under the Securities
      Exchange Act?
    options:
      - None, because no inside information was used
      - None, if both trades were promptly reported
      - The company may recover the profit
      - The director must be removed from the board
    answer: The company may recover the profit
    explanation: >-
      Directors, officers and holders of more than 10 percent must give up profits from a purchase
      and sale within six months. The rule applies whether or not inside information was used.
    authority: 15 U.S.C. § 78p(b)
  - id: business-organizations-finance-and-changes-absorbed-debts
    kind: mcq
    prompt: >-
      One corporation merges into another. The plan of merger does not mention a $200,000 debt
      of the corporation that disappears. Who owes the debt afterward?
    options:
      - No one, since the debtor no longer exists
      - The directors who approved the plan
      - The surviving corporation
      - The former shareholders of the debtor
    answer: The surviving corporation
    explanation: >-
      The survivor takes all of the merged company's liabilities by operation of law. It does
      not need to assume them in the plan.
    authority: Model Bus. Corp. Act § 11.07(a)
  - id: business-organizations-finance-and-changes-deal-structure
    kind: mcq
    prompt: >-
      A client wants to buy an unrelated corporation's business for cash at a fair price while
      taking on as few of its liabilities as possible. Which structure generally serves that goal
      best?
    options:
      - A consolidation
      - A purchase of its assets
      - A statutory merger
      - A purchase of all of its stock
    answer: A purchase of its assets
    explanation: >-
      An asset buyer generally takes only the liabilities that it agrees to assume, subject to
      exceptions such as fraud or mere continuation. After a stock purchase, the acquired company
      still carries all of its debts.
    authority: Common law, successor liability doctrine
  - id: business-organizations-finance-and-changes-unhappy-holder
    kind: mcq
    prompt: >-
      A shareholder of a private corporation opposes a proposed merger and wants to be paid the
      fair value of her shares. Under the Model Act, what must she do?
    options:
      - Sue to block the merger before the vote
      - Give written notice before the vote and not vote in favor
      - Sell her shares and claim the shortfall
      - Vote in favor and then object in writing
    answer: Give written notice before the vote and not vote in favor
    explanation: >-
      She must give notice of her intent to demand payment before the vote and must not vote for
      the merger. A suit to stop the merger is a different remedy and does not preserve appraisal
      rights.
    authority: Model Bus. Corp. Act § 13.21
  - id: business-organizations-finance-and-changes-evenly-split
    kind: mcq
    prompt: >-
      Two equal shareholders are a corporation's only directors. They cannot agree on anything,
      and the business is suffering irreparable harm. One refuses to sell or to close. What relief
      may the other seek?
    options:
      - A short-form merger
      - Judicial dissolution
      - Voluntary dissolution
      - Administrative dissolution
    answer: Judicial dissolution
    explanation: >-
      A court may dissolve a corporation on a shareholder's petition when an unbreakable deadlock
      threatens irreparable injury. Voluntary dissolution would need a majority, which neither
      owner has.
    authority: Model Bus. Corp. Act § 14.30
  - id: business-organizations-finance-and-changes-liquidation-order
    kind: mcq
    prompt: A dissolved corporation has sold its assets. In what order is the money paid out?
    options:
      - Preferred shareholders, creditors, common shareholders
      - Creditors, common shareholders, preferred shareholders
      - Common shareholders, preferred shareholders, creditors
      - Creditors, preferred shareholders, common shareholders
    answer: Creditors, preferred shareholders, common shareholders
    explanation: >-
      Debts, including bonds, are paid before any owner receives anything. A liquidation preference
      ranks preferred stock ahead of common stock but not ahead of creditors.
    authority: Model Bus. Corp. Act § 14.05
