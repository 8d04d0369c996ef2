import os
import time
from unittest.mock import Mock

import pytest

from kalitka.cameras.chunk_cache import ChunkCache

CHUNK_BYTES = 100


@pytest.fixture
def chunk_cache(tmp_path):
    return ChunkCache(tmp_path, max_bytes=2 * CHUNK_BYTES)


def write_chunk(path):
    path.write_bytes(bytes(CHUNK_BYTES))


def write_old_chunk(path, age_seconds):
    write_chunk(path)
    modified_at = time.time() - age_seconds
    os.utime(path, (modified_at, modified_at))


def list_file_names(chunk_cache):
    return {path.name for path in chunk_cache.directory.iterdir()}


def test_cached_file_is_written_once(chunk_cache):
    write_file = Mock(side_effect=write_chunk)

    chunk_cache.get_or_create("a.mp4", write_file)
    chunk_cache.get_or_create("a.mp4", write_file)

    write_file.assert_called_once()


def test_least_recently_used_file_is_evicted(chunk_cache):
    write_old_chunk(chunk_cache.directory / "a.mp4", age_seconds=20)
    write_old_chunk(chunk_cache.directory / "b.mp4", age_seconds=10)
    chunk_cache.get_or_create("a.mp4", write_chunk)

    chunk_cache.get_or_create("c.mp4", write_chunk)

    assert list_file_names(chunk_cache) == {"a.mp4", "c.mp4"}


def test_file_unused_for_a_day_is_evicted_from_a_cache_with_free_space(chunk_cache):
    write_old_chunk(chunk_cache.directory / "a.mp4", age_seconds=24 * 60 * 60)

    chunk_cache.get_or_create("b.mp4", write_chunk)

    assert list_file_names(chunk_cache) == {"b.mp4"}


def test_file_larger_than_the_cache_is_still_returned(tmp_path):
    path = ChunkCache(tmp_path, max_bytes=1).get_or_create("a.mp4", write_chunk)

    assert path.stat().st_size == CHUNK_BYTES


def test_failed_write_leaves_no_file(chunk_cache):
    def write_and_fail(path):
        write_chunk(path)
        raise ConnectionError

    with pytest.raises(ConnectionError):
        chunk_cache.get_or_create("a.mp4", write_and_fail)

    assert list_file_names(chunk_cache) == set()


def test_download_in_progress_is_not_evicted(tmp_path):
    write_chunk(tmp_path / "active.partial")

    ChunkCache(tmp_path, max_bytes=CHUNK_BYTES).get_or_create("a.mp4", write_chunk)

    assert (tmp_path / "active.partial").exists()


def test_download_of_a_killed_process_is_evicted(tmp_path):
    write_old_chunk(tmp_path / "abandoned.partial", age_seconds=61)

    ChunkCache(tmp_path, max_bytes=CHUNK_BYTES).get_or_create("a.mp4", write_chunk)

    assert not (tmp_path / "abandoned.partial").exists()
