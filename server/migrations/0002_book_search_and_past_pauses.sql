ALTER TABLE "book_words" ADD COLUMN "forms" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "book_words" ADD COLUMN "search_key" text;--> statement-breakpoint
ALTER TABLE "book_words" ADD COLUMN "search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "word_plans" ADD COLUMN "past_pauses" jsonb DEFAULT '[]'::jsonb NOT NULL;