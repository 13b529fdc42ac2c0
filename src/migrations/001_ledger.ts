// Released: never edit. A change to the tables is a new migration.
export const createLedger = `
CREATE TABLE settings (
  id TEXT PRIMARY KEY CHECK (id = 'settings'),
  monthlyLimitCents INTEGER CHECK (monthlyLimitCents > 0),
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  onboarded INTEGER NOT NULL CHECK (onboarded IN (0, 1)),
  reminderOn INTEGER NOT NULL CHECK (reminderOn IN (0, 1)),
  reminderTime TEXT NOT NULL CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]'),
  lockOn INTEGER NOT NULL CHECK (lockOn IN (0, 1)),
  backupOn INTEGER NOT NULL CHECK (backupOn IN (0, 1)),
  backupFolderUri TEXT,
  backupEncrypted INTEGER NOT NULL CHECK (backupEncrypted IN (0, 1)),
  backupFailed INTEGER NOT NULL CHECK (backupFailed IN (0, 1)),
  lastBackupAt TEXT,
  lastBackupFile TEXT
) STRICT;

CREATE TABLE debts (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('bnpl', 'deferred_interest', 'card', 'one_time_bill', 'payment_plan')),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  lender TEXT,
  principalCents INTEGER NOT NULL CHECK (principalCents > 0 OR (kind = 'card' AND principalCents = 0)),
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
  paymentCount INTEGER CHECK (paymentCount BETWEEN 1 AND 120),
  intervalDays INTEGER CHECK (intervalDays BETWEEN 1 AND 366),
  intervalMonths INTEGER CHECK (intervalMonths BETWEEN 1 AND 12),
  promoEndDate TEXT CHECK (promoEndDate > startDate),
  deferredRatePct REAL CHECK (deferredRatePct >= 0),
  dueDay INTEGER CHECK (dueDay BETWEEN 1 AND 31),
  autoPay INTEGER NOT NULL CHECK (autoPay IN (0, 1)),
  autoPaySince TEXT,
  status TEXT NOT NULL CHECK (status IN ('active', 'paid_off', 'archived')),
  createdAt TEXT NOT NULL,
  notes TEXT,
  CHECK (kind <> 'deferred_interest' OR promoEndDate IS NOT NULL),
  CHECK (kind <> 'card' OR dueDay IS NOT NULL)
) STRICT;

CREATE TABLE installments (
  id TEXT PRIMARY KEY,
  debtId TEXT NOT NULL REFERENCES debts (id) ON DELETE CASCADE,
  position INTEGER NOT NULL CHECK (position BETWEEN 1 AND 120),
  dueDate TEXT NOT NULL CHECK (dueDate IS date(dueDate)),
  amountCents INTEGER NOT NULL CHECK (amountCents > 0),
  status TEXT NOT NULL CHECK (status IN ('scheduled', 'paid', 'overdue', 'skipped')),
  paidAt TEXT,
  paidBy TEXT CHECK (paidBy IN ('user', 'auto')),
  paidAheadOf TEXT,
  bounced INTEGER NOT NULL CHECK (bounced IN (0, 1)),
  CHECK ((status = 'paid') = (paidAt IS NOT NULL))
) STRICT;
CREATE INDEX installmentsByDebt ON installments (debtId);

CREATE TABLE cardStatements (
  id TEXT PRIMARY KEY,
  debtId TEXT NOT NULL REFERENCES debts (id) ON DELETE CASCADE,
  month TEXT NOT NULL CHECK (month GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]'),
  confirmedBalanceCents INTEGER NOT NULL CHECK (confirmedBalanceCents >= 0),
  plannedPaymentCents INTEGER NOT NULL CHECK (plannedPaymentCents >= 0),
  dueDate TEXT NOT NULL CHECK (dueDate IS date(dueDate)),
  confirmedAt TEXT NOT NULL,
  paidAt TEXT,
  UNIQUE (debtId, month)
) STRICT;

CREATE TABLE recurring (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL CHECK (type IN ('bill', 'subscription')),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  amountCents INTEGER NOT NULL CHECK (amountCents > 0),
  frequency TEXT NOT NULL CHECK (frequency IN ('weekly', 'monthly', 'yearly')),
  nextDate TEXT NOT NULL CHECK (nextDate IS date(nextDate)),
  countsToLimit INTEGER NOT NULL CHECK (countsToLimit IN (0, 1))
) STRICT;

CREATE TABLE recurringPayments (
  id TEXT PRIMARY KEY,
  recurringId TEXT NOT NULL REFERENCES recurring (id) ON DELETE CASCADE,
  dueDate TEXT NOT NULL CHECK (dueDate IS date(dueDate)),
  paidAt TEXT NOT NULL,
  UNIQUE (recurringId, dueDate)
) STRICT;

CREATE TABLE savingsGoals (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  targetCents INTEGER NOT NULL CHECK (targetCents > 0),
  monthlyCents INTEGER NOT NULL CHECK (monthlyCents > 0),
  dayOfMonth INTEGER NOT NULL CHECK (dayOfMonth BETWEEN 1 AND 28),
  savedCents INTEGER NOT NULL CHECK (savedCents >= 0)
) STRICT;

CREATE TABLE paydays (
  id TEXT PRIMARY KEY,
  firstDate TEXT NOT NULL CHECK (firstDate IS date(firstDate)),
  frequency TEXT NOT NULL CHECK (frequency IN ('weekly', 'fortnightly', 'monthly', 'once')),
  amountCents INTEGER CHECK (amountCents > 0)
) STRICT;
`;
