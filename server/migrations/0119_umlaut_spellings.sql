-- Appends the spellings of listUmlautSpellings: mueller for Müller, and muller for Mueller.
UPDATE customers
SET search_text = left(concat_ws('!', search_text,
  CASE WHEN name ~ '[äöüÄÖÜ]'
    THEN create_search_key(regexp_replace(name, '[äöüÄÖÜ]', '\&e', 'g')) END,
  CASE WHEN split_part(search_text, '!', 1) ~ '[aou]e'
    THEN regexp_replace(split_part(search_text, '!', 1), '([aou])e', '\1', 'g') END), 2000)
WHERE name ~ '[äöüÄÖÜ]' OR split_part(search_text, '!', 1) ~ '[aou]e';
