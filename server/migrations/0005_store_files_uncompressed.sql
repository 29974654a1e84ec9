-- Downloads read a file in slices, and a compressed value is unpacked from its start for each one.
ALTER TABLE "files" ALTER COLUMN "content" SET STORAGE EXTERNAL;
