<resources>
    <color name="accent">#14753A</color>
    <color name="bootsplash_background">#000000</color>
    <color name="ic_launcher_background">#5FD07A</color>
</resources>
