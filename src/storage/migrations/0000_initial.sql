CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`local_path` text NOT NULL,
	`thumbnail_path` text,
	`mime_type` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`notes` text,
	`tags` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `documents_order` ON `documents` (`plan_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`amount_minor_units` integer NOT NULL,
	`category` text NOT NULL,
	`payee` text,
	`vendor_id` text,
	`quote_id` text,
	`date` text NOT NULL,
	`note` text,
	`receipt_path` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`vendor_id`) REFERENCES `vendors`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`quote_id`) REFERENCES `quotes`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "expenses_positive_amount" CHECK(amount_minor_units > 0),
	CONSTRAINT "expenses_single_payee" CHECK(payee IS NULL OR vendor_id IS NULL)
);
--> statement-breakpoint
CREATE INDEX `expenses_order` ON `expenses` (`plan_id`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `expenses_vendor` ON `expenses` (`vendor_id`);--> statement-breakpoint
CREATE INDEX `expenses_quote` ON `expenses` (`quote_id`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`expense_id` text NOT NULL,
	`person_id` text,
	`amount_minor_units` integer NOT NULL,
	`date` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "payments_positive_amount" CHECK(amount_minor_units > 0)
);
--> statement-breakpoint
CREATE INDEX `payments_plan` ON `payments` (`plan_id`);--> statement-breakpoint
CREATE INDEX `payments_expense` ON `payments` (`expense_id`);--> statement-breakpoint
CREATE TABLE `repayments` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`person_id` text NOT NULL,
	`amount_minor_units` integer NOT NULL,
	`source` text NOT NULL,
	`date` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "repayments_positive_amount" CHECK(amount_minor_units > 0)
);
--> statement-breakpoint
CREATE INDEX `repayments_plan` ON `repayments` (`plan_id`);--> statement-breakpoint
CREATE TABLE `picker_drafts` (
	`plan_id` text NOT NULL,
	`purpose` text NOT NULL,
	`form_state` text,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `active_plan` (
	`plan_id` text NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `dismissed_prompts` (
	`plan_id` text NOT NULL,
	`prompt_key` text NOT NULL,
	`dismissed_at` text NOT NULL,
	PRIMARY KEY(`plan_id`, `prompt_key`),
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`name` text NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `people_plan` ON `people` (`plan_id`);--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`deceased_name` text,
	`date_of_death` text,
	`service_date` text,
	`planning_ahead` integer NOT NULL,
	`budget_minor_units` integer,
	`currency` text NOT NULL,
	`last_backup_at` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `quote_items` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`quote_id` text NOT NULL,
	`item_key` text,
	`custom_label` text,
	`status` text NOT NULL,
	`amount_minor_units` integer,
	`included_in_key` text,
	`position` integer NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`quote_id`) REFERENCES `quotes`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "quote_items_priced" CHECK((status = 'priced') = (amount_minor_units IS NOT NULL))
);
--> statement-breakpoint
CREATE INDEX `quote_items_quote` ON `quote_items` (`quote_id`);--> statement-breakpoint
CREATE TABLE `quotes` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`vendor_id` text NOT NULL,
	`kind` text NOT NULL,
	`package_price_minor_units` integer,
	`requires_casket` integer NOT NULL,
	`notes` text,
	`chosen_total_minor_units` integer,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`vendor_id`) REFERENCES `vendors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `quotes_plan` ON `quotes` (`plan_id`);--> statement-breakpoint
CREATE INDEX `quotes_vendor` ON `quotes` (`vendor_id`);--> statement-breakpoint
CREATE TABLE `revoke_queue` (
	`remote_path` text PRIMARY KEY NOT NULL,
	`queued_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `share_links` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`remote_path` text,
	`url` text,
	`status` text NOT NULL,
	`expires_at` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `share_links_document` ON `share_links` (`document_id`);--> statement-breakpoint
CREATE TABLE `deleted_template_tasks` (
	`plan_id` text NOT NULL,
	`template_key` text NOT NULL,
	PRIMARY KEY(`plan_id`, `template_key`),
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tailoring_answers` (
	`plan_id` text PRIMARY KEY NOT NULL,
	`answers` text NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`template_key` text,
	`title` text NOT NULL,
	`notes` text,
	`phase` text NOT NULL,
	`position` integer NOT NULL,
	`due_date` text,
	`due_at` text,
	`is_due_set_by_user` integer NOT NULL,
	`is_edited` integer NOT NULL,
	`assignee_id` text,
	`done` integer NOT NULL,
	`done_at` text,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`assignee_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "tasks_single_due" CHECK(due_date IS NULL OR due_at IS NULL)
);
--> statement-breakpoint
CREATE INDEX `tasks_order` ON `tasks` (`plan_id`,`phase`,`position`);--> statement-breakpoint
CREATE UNIQUE INDEX `tasks_template` ON `tasks` (`plan_id`,`template_key`);--> statement-breakpoint
CREATE TABLE `vendors` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`contact_person` text,
	`phone` text,
	`website` text,
	`address` text,
	`notes` text,
	`preferred` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `vendors_plan` ON `vendors` (`plan_id`);--> statement-breakpoint
CREATE TABLE `wishes` (
	`plan_id` text NOT NULL,
	`field_key` text NOT NULL,
	`value` text NOT NULL,
	`updated_at` text NOT NULL,
	PRIMARY KEY(`plan_id`, `field_key`),
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade
);
