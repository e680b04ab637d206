"""Prints clock times with the offsets that Python's zoneinfo gives them, for check-birth-clock.ts.

Reads zone names on standard input. Tries both sides of every change of offset from 1900 to 2026, and random times.
"""

import json
import random
import sys
from datetime import datetime, timedelta, timezone
from zoneinfo import ZoneInfo

FIRST = int(datetime(1900, 1, 2, tzinfo=timezone.utc).timestamp())
LAST = int(datetime(2026, 12, 30, tzinfo=timezone.utc).timestamp())
STEP = 3 * 86400


def offset_at(zone: ZoneInfo, second: int) -> int:
    return int(datetime.fromtimestamp(second, zone).utcoffset().total_seconds())


def clock_seconds(zone: ZoneInfo) -> list[int]:
    seconds = [random.randrange(FIRST, LAST) for _ in range(500)]
    for low in range(FIRST, LAST, STEP):
        high = low + STEP
        before, after = offset_at(zone, low), offset_at(zone, high)
        if before == after:
            continue
        while high - low > 1:
            middle = (low + high) // 2
            low, high = (middle, high) if offset_at(zone, middle) == before else (low, middle)
        seconds += [high + offset + step for offset in (before, after) for step in (-60, 0, 60)]
    return seconds


random.seed(1)
for name in sys.stdin.read().split():
    zone = ZoneInfo(name)
    for second in clock_seconds(zone):
        clock = (datetime(1970, 1, 1) + timedelta(seconds=second)).replace(second=0, tzinfo=zone)
        first, other = (int(clock.replace(fold=fold).utcoffset().total_seconds()) for fold in (0, 1))
        kind = "plain" if first == other else "repeated" if first > other else "skipped"
        answer = {"kind": kind, "offsets": sorted({first, other}, reverse=True)}
        print(json.dumps([name, clock.strftime("%Y-%m-%d"), clock.strftime("%H:%M"), answer]))
