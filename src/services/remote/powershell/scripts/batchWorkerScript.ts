/** Runs in its own runspace, so that the end of a burst is sent while the command is still busy. */
export const BATCH_WORKER_SCRIPT = String.raw`
param($Queue, $HostUI)
$sliceLength = 65536
while (-not $Queue.IsCompleted) {
    if ($Queue.Count -lt 256 -and -not $Queue.IsAddingCompleted) { [System.Threading.Thread]::Sleep(8) }
    $count = [Math]::Min($Queue.Count, 512)
    if ($count -eq 0) { continue }
    $lines = [System.Linq.Enumerable]::ToArray([System.Linq.Enumerable]::Take($Queue.GetConsumingEnumerable(), $count))
    $text = [string]::Join([string] [char] 10, $lines)

    # Slices that end at a line break keep each message short, so the phone is never busy with one for long.
    for ($start = 0; $start -le $text.Length; $start = $end + 1) {
        $end = $text.IndexOf([char] 10, [Math]::Min($start + $sliceLength, $text.Length))
        if ($end -lt 0) { $end = $text.Length }
        $HostUI.WriteLine($text.Substring($start, $end - $start))
    }
}
`;
