#!/bin/bash
# All that Quorate runs on a node for a resumable shell. The app sends it over each new link, and
# it is never saved there. docs/resumable-shells.md describes the messages.

id=$1 token=$2 action=$3 at=$4 cols=$5 rows=$6
socket=$HOME/.quorate/$id
ram=/dev/shm/quorate-$id
# Output is kept in 7 files of 1 MiB. Their numbers start high, so that they sort by name.
SIZE=1048576 KEPT=7 FIRST=100000000
# How much may be sent unasked, and how much fills the app's 10,000 lines of scrollback.
WINDOW=131072 SCROLLBACK=$((cols * 20000))

say() { printf '\377%s%s\377' "$token" "$*"; }
alive() { [ -d "/proc/${1:-none}" ]; }

# The last use of each sequence that switches a terminal mode, in order.
modes() {
  LC_ALL=C grep -aoE $'\e(\\[\\?[0-9;]{1,40}[hl]|[=>c])' | tac | awk '!seen[$0]++ && n++ < 64' | tac
}

record() {
  umask 077
  cd "$ram" && ln -s $BASHPID recorder || return
  for ((n = FIRST; ; n++)); do
    stdbuf -o0 head -c $SIZE >>$n && [ "$(stat -c %s $n)" = $SIZE ] || return
    cat $n.modes $n | modes >$((n + 1)).modes
    rm -f $((n + 1 - KEPT)){,.modes}
  done
}

# Runs inside dtach for as long as the shell lives. If the recorder fails, tee goes on without it.
hold() {
  # If dtach is killed, script would otherwise keep a shell that nobody can reach.
  trap 'rm -rf "$ram"; pkill -KILL -P $$ -x script' EXIT
  # Only a login shell loads Debian's tab completion.
  local start="stty iutf8 cols $cols rows $rows; ln -s \$\$ $ram/shell; exec env SHELL=$SHELL $SHELL -l"
  SHELL=/bin/sh script -qc "$start" /dev/null | tee -p /dev/tty | record 2>/dev/null
  # An open link gets a moment to send the last output.
  flock -w 10 "$ram" true
}

start() {
  hash dtach script stdbuf flock pgrep && mkdir -p "${socket%/*}" && chmod 700 "${socket%/*}" &&
    mkdir -m 700 "$ram" || return
  (umask 077 && printf %b "$greeting" >"$ram/$FIRST" && echo "0,$cols,$rows" >"$ram/sizes")
  dtach -n "$socket" -E -z -r winch bash --norc -c \
    "$(declare -p ram cols rows SIZE KEPT FIRST; declare -f modes record hold); hold" &&
    for _ in {1..2000}; do
      [ -L "$ram/shell" ] && [ -L "$ram/recorder" ] && return
      sleep 0.003
    done
  rm -rf "$ram"
  return 1
}

# Sets `oldest` and `length`: where the kept output begins and ends.
measure() {
  local files=("$ram"/1????????) size
  size=$(stat -c %s "${files[-1]}") || return
  oldest=$(((${files[0]##*/} - FIRST) * SIZE)) length=$(((${files[-1]##*/} - FIRST) * SIZE + size))
}

skip_to() {
  (($1 > at)) || return
  ((limit = $1 + (limit - at > WINDOW ? limit - at : WINDOW), at = $1))
  local file=$ram/$((FIRST + at / SIZE))
  say skipped "$({ cat "$file.modes"; head -c $((at % SIZE)) "$file"; } | modes | tr -d '\n')"
}

# Sends no further than the app's limit, so that a slow link never has much waiting in it.
send_output() {
  limit=$((at + WINDOW)) missed=$length
  while measure && { alive "$recorder" || { measure && ((at < length)); }; }; do
    alive "$recorder" || limit=$((at + SIZE))
    while ((at >= limit)) || read -t 0; do
      read -r request offset || return
      if [ "$request" = skip ]; then skip_to "$offset"; else ((limit = offset > limit ? offset : limit)); fi
    done
    ((at >= missed && length - at > 2 * SCROLLBACK)) && skip_to $((length - SCROLLBACK))
    file=$ram/$((FIRST + at / SIZE)) count=$((SIZE - at % SIZE))
    [ -e "$file" ] || { measure && skip_to "$oldest"; continue; }
    ((count > limit - at)) && count=$((limit - at))
    say at "$at"
    exec 5< <(exec tail -c +$((at % SIZE + 1)) -f -s 0.05 --pid="$recorder" "$file")
    stdbuf -o0 head -c $count <&5
    ((at += count))
    # If someone killed tail, less was sent. On a new link the app asks for the byte that it lacks.
    kill $! && measure && ((at <= length)) || ! alive "$recorder" || kill -HUP -- -$$
  done
  if alive "$shell"; then
    say unrecorded
    # dtach wants a terminal to read keys from, and gets an unused one. It first clears the screen.
    dtach -a "$socket" -E -z -r none <>/dev/ptmx | { read -rN 6 && cat; }
  fi
  say exited
  cat >/dev/null
}

# Before Proxmox VE 8, script locks up when a program's input is full.
# Fails if the program does not read, and Ctrl+C is waiting.
type_in_parts() {
  while IFS= read -rN 2048 part || [ "$part" ]; do
    printf %s "$part"
    waits=0
    while sleep 0.002; alive "$shell" && read -t 0 <&6; do
      if ((++waits > 50)) && [ -e "$ram/interrupt" ]; then return 1; fi
    done
  done
}

# Outlives the link, to finish a paste that has arrived. The next link's keys wait for it.
type_keys() {
  trap '' HUP
  flock 6
  while IFS= read -r line; do
    if ((${#line} >= 2048)); then
      printf %b "$line" | type_in_parts && continue
      until [ "$line" = '\x03' ]; do IFS= read -r line || exit; done
    fi
    printf %b "$line"
    [ "$line" = '\x03' ] && rm -f "$ram/interrupt"
  done | dtach -p "$socket"
}

# The shell's newest child, or the program that has replaced the shell.
program() {
  ps -o comm= --sort=start_time -p "$shell" --ppid "$shell" |
    sed "1{/^${SHELL##*/}\$/d}" | tail -n 1
}

resize() {
  [ "$(stty -F "$tty" size)" = "$2 $1" ] && return
  measure && echo "$(tail -n 199 "$ram/sizes")"$'\n'"$length,$1,$2" >"$ram/sizes"
  stty -F "$tty" cols "$1" rows "$2"
}

end_shell() {
  local job=$(($(ps -o tpgid= -p "$shell")))
  ((job > 1)) || return
  # The app closes the link as soon as the shell has gone, which can be before the last step.
  trap '' HUP
  kill -HUP -- "$shell" -$job
  for _ in {1..50}; do kill -0 -- "$shell" -$job && sleep 0.02; done
  kill -KILL -- "$shell" -$job
  pkill -KILL -f "$dtach"
  rm -f "$socket"
  say exited
}

# Proxmox sets this for a shell on another node, and bash then takes é for an editing command.
[ "$LC_ALL" = C ] && unset LC_ALL
[ "$action" = start ] && ! start && action=plain
[ "$action" = plain ] && { say plain; exec "$SHELL" -l; }

exec 2>/dev/null
# It would end every read below.
unset TMOUT
LC_ALL=C dtach="^dtach -[cn] .*/\.quorate/$id "
stty raw -echo
[ -O "$ram" ] && [ ! -L "$ram" ] || ram=/dev/null
exec 7<"$ram" && flock -sn 7
recorder=$(readlink "$ram/recorder")
shell=$(readlink "$ram/shell" || pgrep -P "$(pgrep -nu $UID -f "$dtach")")
# It waits for the app to close the link, since SSH can lose the last words of a program that exits.
alive "$shell" || { say gone; exec cat >/dev/null; }

tty=/dev/$(ps -o tty= -p "$shell")
measure
say ready "${length:-0}" $(cat "$ram/sizes")
exec 3> >(send_output)
# The node may not know yet that an earlier link is dead.
for other in $(pgrep -f "^bash .* quorate-link $id "); do [ "$other" = $$ ] || kill -HUP -- "-$other"; done
exec 4> >(type_keys 6<"$tty" 3>&- 7<&- >/dev/null)
resize "$cols" "$rows"

# A line that the link cut short is never read, so a paste arrives whole or not at all.
while IFS= read -r line; do
  [ "$line" = 'k\x03' ] && : >"$ram/interrupt"
  case ${line::1} in
    k) printf '%s\n' "${line:1}" >&4 ;;
    l) echo "limit ${line:1}" >&3 ;;
    s) { sleep 0.05 && measure && echo "skip $((length - ${line:1}))" >&3; } & ;;
    r) resize ${line:1} ;;
    q) say status "${line:1}" "$(program)" & ;;
    e) (end_shell) ;;
  esac
done
