from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile
from zlib import Z_DEFAULT_COMPRESSION, Z_NO_COMPRESSION


class ChunkBuffer:
    """An output without seek, to which ZipFile writes strictly in sequence."""

    def __init__(self) -> None:
        self.chunks: list[bytes] = []

    def write(self, chunk: bytes, /) -> int:
        self.chunks.append(chunk)
        return len(chunk)

    def flush(self) -> None:
        pass

    def close(self) -> None:
        pass

    def pop_bytes(self) -> bytes:
        content = b"".join(self.chunks)
        self.chunks.clear()
        return content


def generate_zip(paths_by_name: dict[str, Path]) -> Iterator[bytes]:
    """Yield a ZIP archive, holding one compressed file in memory at a time."""
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for name, path in paths_by_name.items():
            # Not ZIP_STORED: Android's ZipInputStream rejects a stored entry of a streamed archive.
            level = Z_NO_COMPRESSION if path.suffix == ".jpg" else Z_DEFAULT_COMPRESSION
            # The user can delete a photo during the download.
            with suppress(FileNotFoundError):
                archive.write(path, name, compresslevel=level)
            yield buffer.pop_bytes()
    yield buffer.pop_bytes()
