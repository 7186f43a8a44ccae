UPDATE "clips" SET "search_text" = normalize(regexp_replace(normalize("search_text", NFD), '[\u0300-\u036f]', '', 'g'), NFC);
